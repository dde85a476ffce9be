import { fromCodeUnits } from '../bytes';
import { FormatError } from '../errors';
import { enforce } from '../limits';
import { Asn1Element, malformed, TAG } from './asn1';
import { fieldsOf, readName } from './x509';

const SIGNED_DATA = '1.2.840.113549.1.7.2';

const sameContent = (a: Asn1Element, b: Asn1Element): boolean =>
  a.content.length === b.content.length && fromCodeUnits(a.content) === fromCodeUnits(b.content);

/** A tool may write the same name with another type of string, or in another case. */
const comparable = (name: Asn1Element): string => JSON.stringify(readName(name)).toLowerCase();

/** The certificate of each signer of a v1 signature, which need not be the first that it holds. */
export function jarSignerCertificates(bytes: Uint8Array): Uint8Array[] {
  const [type, wrapped] = Asn1Element.of(bytes).children(TAG.sequence, 2);
  if (type.oid() !== SIGNED_DATA) throw malformed();
  const fields = wrapped.children(TAG.firstOptional, 1)[0].children(TAG.sequence, 4);
  const signerInfos = fields[fields.length - 1].children(TAG.set);
  enforce('signers', signerInfos.length);
  const held = (fields.find(({ tag }) => tag === TAG.firstOptional)?.children(TAG.firstOptional) ?? [])
    .filter(({ tag }) => tag === TAG.sequence)
    .map((certificate) => ({ certificate, ...fieldsOf(certificate) }));

  return signerInfos.map((info) => {
    const [issuer, serialNumber] = info.children(TAG.sequence, 2)[1].children(TAG.sequence, 2);
    enforce('nameLength', issuer.content.length + serialNumber.content.length);
    const named = held.find(
      (candidate) =>
        sameContent(candidate.serialNumber, serialNumber) &&
        (sameContent(candidate.issuer, issuer) || comparable(candidate.issuer) === comparable(issuer)),
    );
    if (!named) throw new FormatError("it lacks its signer's certificate");
    return named.certificate.bytes;
  });
}

import type { Signing } from '../src/inspect/signing/signers';

export const plainSigning = ({ schemes, signers }: Signing) => ({
  signatureSchemes: schemes,
  signers: signers.found.map(({ sha256, commonName, debugKey }) => ({ sha256, commonName, debugKey })),
});

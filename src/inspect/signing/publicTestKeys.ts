/** The keys in Android's source, under build/target/product/security, by their certificates' SHA-256. */
export const PUBLIC_TEST_KEYS: Record<string, string | undefined> = {
  a40da80a59d170caa950cf15c18c454d47a39b26989d8b640ecd745ba71bf5dc: 'testkey',
};

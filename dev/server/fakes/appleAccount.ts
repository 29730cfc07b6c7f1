import { generateKeyPairSync } from 'node:crypto';

const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

/** A made-up Apple developer account. Its key is generated for each process and never stored in the repository. */
export const APPLE_ACCOUNT = {
  teamId: 'DEMOTEAM01',
  keyId: 'DEMOKEY001',
  weatherServiceId: 'demo.cutline.weather',
  signInServiceId: 'demo.cutline.signin',
  publicKey,
  privateKeyPem: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
};

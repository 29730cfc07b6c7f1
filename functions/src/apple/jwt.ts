import { importPKCS8, SignJWT, type JWTPayload } from 'jose';

export interface AppleKey {
  teamId: string;
  keyId: string;
  /** The contents of the `.p8` file. */
  privateKey: string;
}

/** Signs the developer token that WeatherKit and Sign in with Apple both require. */
export async function signAppleJwt(
  { teamId, keyId, privateKey }: AppleKey,
  claims: JWTPayload,
  header: Record<string, string> = {},
): Promise<string> {
  return new SignJWT(claims)
    .setProtectedHeader({ alg: 'ES256', kid: keyId, ...header })
    .setIssuer(teamId)
    .setIssuedAt()
    .setExpirationTime('10m')
    .sign(await importPKCS8(privateKey, 'ES256'));
}

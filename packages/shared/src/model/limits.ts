export const LIMITS = {
  requestBodyBytes: 64 * 1024,
  teamIdsPerRequest: 50,
  followsPerAccount: 50,
  editsPerRequest: 200,
  devicesPerAccount: 10,
  teamsPerShareLink: 20,
  shareLinksPerDay: 20,
  activeShareLinks: 100,
  failedLookupsPerHour: 30,
  signInStartsPerHour: 120,
  labelLength: 20,
} as const;

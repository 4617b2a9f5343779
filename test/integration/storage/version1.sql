-- A database of format version 1. Every later version of the app must open it whole, so never edit this file.
PRAGMA user_version = 1;

CREATE TABLE deviceProfile (id TEXT PRIMARY KEY, deviceId TEXT NOT NULL, role TEXT, name TEXT NOT NULL, hasCustomName INTEGER NOT NULL, identityKeyPublic TEXT NOT NULL, identityKeyPrivateRef TEXT NOT NULL, language TEXT, premium INTEGER NOT NULL, premiumCheckedAt INTEGER) STRICT;
INSERT INTO deviceProfile VALUES ('current', '3f0c9a52-7d41-4b6e-9c18-5e2a7b904d13', 'parent', 'Bedroom phone', 1, 'a4e09292b651c278b9772c569f5fa9bb13d906b46ab68c9df9dc2b4409f8a209', 'identity.3f0c9a52-7d41-4b6e-9c18-5e2a7b904d13', 'de', 1, 1790000000000);

CREATE TABLE pairedCamera (id TEXT PRIMARY KEY, remoteDeviceId TEXT NOT NULL, name TEXT NOT NULL, remotePublicKey TEXT NOT NULL, sharedSecretRef TEXT NOT NULL, lastHost TEXT, lastPort INTEGER, lastSeenAt INTEGER, settings TEXT NOT NULL, view TEXT NOT NULL, createdAt INTEGER NOT NULL, UNIQUE (remoteDeviceId, remotePublicKey)) STRICT;
INSERT INTO pairedCamera VALUES ('a81d44e0-2c6b-4f37-8b59-0d7e3c1f6a24', 'c5b7e219-90af-4d02-a6c3-71f48e5d2b90', '子供部屋 🧸', 'cacacacacacacacacacacacacacacacacacacacacacacacacacacacacacacaca', 'pairing.a81d44e0-2c6b-4f37-8b59-0d7e3c1f6a24', '192.168.1.23', 49152, 1790000001000, '{"lens":"0.5","zoom":1.5,"quality":"high"}', '{"rotation":270,"fit":"fill","mirrored":true,"muted":true}', 1790000002000);

CREATE TABLE pairedParent (id TEXT PRIMARY KEY, remoteDeviceId TEXT NOT NULL, name TEXT NOT NULL, remotePublicKey TEXT NOT NULL, sharedSecretRef TEXT NOT NULL, parentPremium INTEGER NOT NULL, createdAt INTEGER NOT NULL, UNIQUE (remoteDeviceId, remotePublicKey)) STRICT;
INSERT INTO pairedParent VALUES ('6e92f0b8-14d5-4a7c-b3e1-9f08c2d57a46', '0b4d8c73-e6a1-4592-8f20-d3a915c7e68b', 'Kitchen tablet', 'bebebebebebebebebebebebebebebebebebebebebebebebebebebebebebebebe', 'pairing.6e92f0b8-14d5-4a7c-b3e1-9f08c2d57a46', 1, 1790000003000);

CREATE TABLE gridLayout (id TEXT PRIMARY KEY, size INTEGER NOT NULL, slots TEXT NOT NULL) STRICT;
INSERT INTO gridLayout VALUES ('current', 2, '[null,"a81d44e0-2c6b-4f37-8b59-0d7e3c1f6a24"]');

CREATE TABLE preference (id TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;
INSERT INTO preference VALUES
  ('alertPreferences', '{"areSoundAlertsEnabled":false,"sensitivity":"high","isSoundGateEnabled":true,"isVibrationEnabled":false}'),
  ('cameraSettings', '{"lens":"2","zoom":3,"quality":"low"}'),
  ('listenerPort', '50123'),
  ('localNetworkPermission', '"granted"'),
  ('lockedView', '{"isGridOpen":true,"singleCameraId":null,"isNightMode":true}'),
  ('monitoredCameraIds', '["a81d44e0-2c6b-4f37-8b59-0d7e3c1f6a24"]'),
  ('nightCheckSeenRoles', '["parent"]');

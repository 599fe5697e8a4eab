import { buildProfile, COLUMBUS } from '../../test/factories';
import { zProfile } from './generated/schemas';
import { createProfileField } from './profileField';

const field = createProfileField(buildProfile(COLUMBUS));

it("matches the server's schema", () => {
  expect(zProfile.strict().safeParse(JSON.parse(field)).error).toBeUndefined();
});

it.each(['39.96', '-83', 'Columbus', 'profile-1'])('leaves out %s', (privateValue) => {
  expect(field).not.toContain(privateValue);
});

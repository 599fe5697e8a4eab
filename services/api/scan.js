import { zScanResponse } from './generated/schemas';
import { createProfileField } from './profileField';

export function createScanApi(client, photoFiles) {
  return {
    async scanPhoto({ type, photoUri, profile, signal }) {
      const form = new FormData();
      form.append('type', type);
      form.append('profile', createProfileField(profile));
      form.append('image', await photoFiles.createUploadPart(photoUri));
      return client.postModelForm('/scan', { form, schema: zScanResponse, signal });
    },
  };
}

import { zPlanResponse } from './generated/schemas';
import { createProfileField } from './profileField';

export function createPlanApi(client, photoFiles) {
  return {
    /** Resolves to `{ tasks }`. `scans` are scan results. */
    async requestPlan({ notes, photoUris, scans, profile, signal }) {
      const form = new FormData();
      form.append('notes', notes);
      form.append('scans', JSON.stringify(scans));
      form.append('profile', createProfileField(profile));
      for (const photoUri of photoUris) {
        form.append('images', await photoFiles.createUploadPart(photoUri));
      }
      return client.postModelForm('/plan', { form, schema: zPlanResponse, signal });
    },
  };
}

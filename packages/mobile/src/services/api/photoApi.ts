// Photo endpoints in the forms that React Native needs. A photo stays in memory, so none outlives the session.
import type { PickedPhoto } from '../device/types';
import { generatedApi } from './generatedApi';

const PHOTO_RETENTION_SECONDS = 3600;

function readDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

const photoApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    getPhotoUri: build.query<string, string>({
      query: photoUrl => ({ url: photoUrl, responseType: 'blob' }),
      transformResponse: readDataUri,
      // A photo URL is versioned, so only a failed download is fetched again.
      providesTags: (_uri, error) => (error ? ['profile'] : []),
      keepUnusedDataFor: PHOTO_RETENTION_SECONDS,
    }),
    uploadPickedPhoto: build.mutation<unknown, PickedPhoto>({
      query: photo => {
        const body = new FormData();
        body.append('photo', photo.formValue as Blob);
        return {
          url: '/me/photo',
          method: 'PUT',
          headers: { 'Content-Type': 'multipart/form-data' },
          body,
        };
      },
      invalidatesTags: ['profile'],
    }),
  }),
});

export const { useGetPhotoUriQuery, useUploadPickedPhotoMutation } = photoApi;

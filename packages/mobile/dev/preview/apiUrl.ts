// The API that the preview calls: the `apiUrl` query parameter, or the server of `npm run dev`.

export const PREVIEW_API_URL =
  new URLSearchParams(location.search).get('apiUrl') ??
  `http://${location.hostname}:8000`;

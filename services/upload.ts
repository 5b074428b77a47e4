import type { Failure } from '@/domain/contract/failure';
import { api, type Exchange, TIMEOUT_MS } from './api';
import { ApiError, TIMED_OUT } from './ApiError';
import type { PickedFile } from './mediaPicker';

const DROPPED: Failure = { code: 'dropped', message: 'The connection dropped. Try again.' };

// fetch reports no progress, and on the phone it cannot stream a file from disk.
function asMultipart({ part }: PickedFile, onProgress: (share: number) => void): Exchange {
  return (url, { method, headers }) =>
    new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      // A long upload is fine for as long as it keeps moving.
      const abortIfStalled = (): ReturnType<typeof setTimeout> =>
        setTimeout(() => request.abort(), TIMEOUT_MS);
      let stall = abortIfStalled();
      request.upload.onprogress = ({ loaded, total }) => {
        clearTimeout(stall);
        stall = abortIfStalled();
        if (total > 0) onProgress(loaded / total);
      };
      request.onloadend = () => clearTimeout(stall);
      request.onload = () => resolve({ status: request.status, text: request.responseText });
      request.onabort = () => reject(new ApiError(0, TIMED_OUT));
      // The ping tells being offline from losing this one request.
      request.onerror = () => api('ping', {}).then(() => reject(new ApiError(0, DROPPED)), reject);

      const form = new FormData();
      form.append('file', part as File);
      request.open(method, url);
      for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
      request.send(form);
    });
}

/** Stores a flyer or a reel and gives its URL. `onProgress` runs from 0 to 1. It fails only with an `ApiError`. */
export async function uploadMedia(file: PickedFile, onProgress: (share: number) => void): Promise<string> {
  return (await api('uploadMedia', {}, asMultipart(file, onProgress))).url;
}

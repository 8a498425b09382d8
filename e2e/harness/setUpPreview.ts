import { after, before } from 'node:test';
import { startPreview, type Preview } from './preview';

/** Starts one browser for the calling test file, and returns the function that opens a page in it. */
export function setUpPreview(): Preview['openPage'] {
  let preview: Preview;
  before(async () => {
    preview = await startPreview();
  });
  after(() => preview.close());
  return (options) => preview.openPage(options);
}

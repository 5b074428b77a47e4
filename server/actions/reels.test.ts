import { once } from 'node:events';
import { readdirSync, readFileSync, utimesSync, writeFileSync } from 'node:fs';
import { Agent, request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { setTimeout as pause } from 'node:timers/promises';
import { LIMITS } from '../../domain/limits';
import { DAY, HOUR } from '../../domain/rules/facilityTime';
import { facilityForEachTest } from '../../tests/support/facility';

const facility = facilityForEachTest();
const MP4 = readFileSync(join(__dirname, '../demo/sample-reel.mp4'));
const PNG = readFileSync(join(__dirname, '../../assets/favicon.png'));
const branded = (brand) => Buffer.concat([MP4.subarray(0, 8), Buffer.from(brand), MP4.subarray(12)]);

const stored = () => readdirSync(facility.services.media.folder);
const incoming = () => readdirSync(facility.services.media.incomingFolder);

async function upload(bytes, name = 'clip.mp4') {
  const body = new FormData();
  body.append('file', new Blob([bytes], { type: 'video/mp4' }), name);
  const headers = { Authorization: `Bearer ${(await facility.staff()).token}` };
  const response = await fetch(`${facility.url}/media`, { method: 'POST', headers, body });
  return { status: response.status, ...(await response.json()) };
}

/** An upload that has sent its first bytes and not yet ended. */
async function beginUpload(bytes, headers = {}) {
  const sending = request(`${facility.url}/media`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: {
      Authorization: `Bearer ${(await facility.staff()).token}`,
      'Content-Type': 'multipart/form-data; boundary=cut',
      ...headers,
    },
  }).on('error', () => undefined);
  sending.write('--cut\r\nContent-Disposition: form-data; name="file"; filename="clip.mp4"\r\n\r\n');
  sending.write(bytes);
  return sending;
}

async function earlyAnswer(sending) {
  const [response] = await once(sending, 'response');
  const answer = { status: response.statusCode, ...(await json(response)) };
  sending.destroy();
  return answer;
}

async function postReel(fields = {}) {
  const { url } = await upload(MP4);
  return (await facility.staff()).call('postReel', { title: 'Buzzer beater', videoUrl: url, ...fields });
}

describe('uploading', () => {
  test('a file is judged by its content, not its name', async () => {
    expect((await upload(MP4, 'notes.txt')).url).toMatch(/\.mp4$/);
    expect((await upload(branded('qt  '))).url).toMatch(/\.mov$/);
    expect((await upload(PNG)).url).toMatch(/\.webp$/);
  });

  test.each([
    ['text', Buffer.from('Just a list of players')],
    ['an empty file', Buffer.alloc(0)],
    ['a HEIC photo', branded('heic')],
    ['sound', branded('M4A ')],
    ['a broken image', PNG.subarray(0, 40)],
  ])('%s is refused and leaves nothing', async (_, bytes) => {
    expect(await upload(bytes)).toMatchObject({
      status: 422,
      message: expect.stringContaining('MP4 or MOV'),
    });
    expect([stored(), incoming()]).toEqual([[], []]);
  });

  test('a wrong or oversized file is answered before it has all arrived', async () => {
    expect(await earlyAnswer(await beginUpload(Buffer.alloc(1000, 'x')))).toMatchObject({ status: 422 });
    const hugeImage = Buffer.concat([PNG, Buffer.alloc(LIMITS.flyerBytes)]);
    expect(await earlyAnswer(await beginUpload(hugeImage))).toMatchObject({ status: 413 });
    expect(
      await earlyAnswer(await beginUpload(MP4, { 'Content-Length': 2 * LIMITS.reelBytes })),
    ).toMatchObject({
      status: 413,
      message: 'A flyer can be at most 15 MB, and a reel 500 MB.',
    });
    expect([stored(), incoming()]).toEqual([[], []]);
  });

  test('a video may be larger than a flyer', async () => {
    expect((await upload(Buffer.concat([MP4, Buffer.alloc(LIMITS.flyerBytes)]))).status).toBe(200);
  });

  test('an upload that is cut off leaves nothing', async () => {
    const sending = await beginUpload(MP4);
    while (incoming().length === 0) await pause(10);
    sending.destroy();
    while (incoming().length > 0) await pause(10);
    expect(stored()).toEqual([]);
  });

  test('after a day the scheduler sweeps what nothing refers to', async () => {
    await postReel();
    await facility.tournament({ flyerUrl: (await upload(PNG)).url });
    const used = stored();
    await upload(MP4);
    await upload(PNG);
    const crashed = join(facility.services.media.incomingFolder, 'crashed');
    writeFileSync(crashed, MP4);
    utimesSync(crashed, new Date(facility.clock.now()), new Date(facility.clock.now()));

    await facility.runScheduler();
    expect([stored().length, incoming().length]).toEqual([4, 1]);
    facility.clock.advance(DAY + HOUR);
    await facility.runScheduler();
    expect([stored(), incoming()]).toEqual([used, []]);
  });
});

describe('watching', () => {
  const get = (path, headers = {}) => fetch(facility.url + path, { headers });

  test('a member’s link plays whole or by range', async () => {
    const event = await facility.tournament();
    await postReel({ eventId: event.id });
    const [reel] = (await (await facility.member()).call('listReels')).items;
    expect(reel).toMatchObject({ title: 'Buzzer beater', eventId: event.id, eventTitle: event.title });

    const whole = await get(reel.videoUrl);
    expect([whole.headers.get('content-type'), whole.headers.get('cache-control')]).toEqual([
      'video/mp4',
      'private, no-store',
    ]);
    expect(Buffer.from(await whole.arrayBuffer())).toEqual(MP4);
    const part = await get(reel.videoUrl, { Range: 'bytes=4-7' });
    expect([part.status, await part.text()]).toEqual([206, 'ftyp']);
    expect((await get(reel.videoUrl, { Range: 'bytes=999999-' })).status).toBe(416);
  });

  test('what the camera noted about a video is erased, and the rest stays in place', async () => {
    const box = (type, ...content) => {
      const bytes = Buffer.concat([Buffer.alloc(4), ...[type, ...content].map((part) => Buffer.from(part))]);
      bytes.writeUInt32BE(bytes.length);
      return bytes;
    };
    const video = (note) =>
      Buffer.concat([
        box('ftyp', 'qt  '),
        note('uuid'),
        Buffer.from('\0\0\0\x01mdat\0\0\0\0\0\0\0\x14udta'),
        box('moov', box('trak', box('tkhd', 'turned'), note('udta')), note('udta'), note('meta')),
        note('free'),
      ]);
    const place = '+33.4484-112.0740/'.repeat(5000);
    const { url } = await upload(video((type) => box(type, place)));
    const reel = await postReel({ videoUrl: url });
    const served = Buffer.from(await (await get(reel.videoUrl)).arrayBuffer());
    expect(served.equals(video(() => box('free', Buffer.alloc(place.length))))).toBe(true);
  });

  test('nothing but its own unexpired link opens a video', async () => {
    const [reel, other] = [await postReel(), await postReel()];
    expect((await get(`/media/${stored()[0]}`)).status).toBe(404);
    for (const path of [
      `/reels/${reel.id}/video`,
      reel.videoUrl.replace(reel.id, other.id),
      reel.videoUrl.replace('expires=', 'expires=9'),
    ]) {
      expect((await get(path)).status).toBe(403);
    }
    facility.clock.advance(HOUR);
    expect((await get(reel.videoUrl)).status).toBe(403);
    const renewed = await (await facility.member()).call('getReel', { id: reel.id });
    expect((await get(renewed.videoUrl, { Range: 'bytes=0-1' })).status).toBe(206);
  });

  test('removal deletes the file and ends its links', async () => {
    const reel = await postReel();
    await (await facility.staff()).call('removeReel', { id: reel.id });
    expect(stored()).toEqual([]);
    expect((await get(reel.videoUrl)).status).toBe(404);
  });
});

describe('posting', () => {
  test('a retry gives the same reel, and a flyer is no reel', async () => {
    const staff = await facility.staff();
    const fields = { title: 'Dunk', videoUrl: (await upload(MP4)).url };
    expect(await staff.call('postReel', fields)).toEqual(await staff.call('postReel', fields));
    expect(await staff.refused('postReel', { ...fields, videoUrl: (await upload(PNG)).url })).toMatchObject({
      code: 'no_video',
    });
  });

  test('retitling keeps the tag, and a draft or deleted event is never named', async () => {
    const staff = await facility.staff();
    const event = await facility.tournament();
    const { id } = await postReel({ eventId: event.id });
    expect(await staff.call('updateReel', { id, title: 'Final' })).toMatchObject({
      title: 'Final',
      eventId: event.id,
    });
    await staff.call('updateTournament', { id: event.id, status: 'draft' });
    expect(await staff.call('getReel', { id })).toMatchObject({ eventId: null, eventTitle: null });
    expect((await staff.refused('updateReel', { id, eventId: event.id })).code).toBe('no_event');
    await staff.call('deleteTournament', { id: event.id });
    expect((await staff.call('listReels')).items).toHaveLength(1);
  });
});

import { photoFiles } from './photo-files';

test('a RAW file counts only without its JPEG, sidecars find their photo, and clutter is passed over', () => {
  const paths = 'a.JPG a.CR3 b.NEF b.NEF.xmp c.dng C.xmp ._a.JPG @eaDir/a.JPG/thumb.jpg clip.mov'.split(' ');
  const files = paths.map((path) => ({ name: path.replace(/.*\//, ''), path: `Fotos/${path}`, file: path }));
  expect(photoFiles(files)).toMatchObject({
    photos: [
      { name: 'a.JPG', sidecar: undefined },
      { name: 'b.NEF', sidecar: 'b.NEF.xmp' },
      { name: 'c.dng', sidecar: 'C.xmp' },
    ],
    others: 1,
  });
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parseGpx } from '@/lib/gpx/parse-gpx';

const CLEAN_GPX = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Test" xmlns="http://www.topografix.com/GPX/1/1">
  <metadata><name>Larch Valley</name></metadata>
  <wpt lat="46.01" lon="8"><name>Larch Hut</name><sym>Lodge</sym></wpt>
  <trk>
    <name>Day one</name>
    <trkseg>
      <trkpt lat="46" lon="8"><ele>1000.5</ele><time>2027-08-09T06:00:00Z</time></trkpt>
      <trkpt lat="46.01" lon="8"></trkpt>
    </trkseg>
  </trk>
</gpx>`;

const EXPECTED_DOCUMENT = {
  name: 'Larch Valley',
  lines: [
    {
      name: 'Day one',
      points: [
        { lat: 46, lon: 8, altM: 1000.5, t: Date.UTC(2027, 7, 9, 6), segmentIndex: 0 },
        { lat: 46.01, lon: 8, altM: null, t: null, segmentIndex: 0 },
      ],
    },
  ],
  waypoints: [
    {
      lat: 46.01,
      lon: 8,
      altM: null,
      name: 'Larch Hut',
      description: null,
      symbol: 'Lodge',
      type: null,
    },
  ],
};

function expectErrorCode(text: string, code: string) {
  expect(() => parseGpx(text)).toThrow(expect.objectContaining({ code }));
}

describe('parseGpx', () => {
  it.each([
    ['a clean file', CLEAN_GPX],
    ['a byte order mark', `\uFEFF${CLEAN_GPX}`],
    ['CRLF line endings', CLEAN_GPX.replaceAll('\n', '\r\n')],
    ['prefixed elements', CLEAN_GPX.replace(/<(\/?)(?=\w)/g, '<$1gpx:')],
    ['GPX 1.0', CLEAN_GPX.replace(/<\/?metadata>/g, '').replace('"1.1"', '"1.0"')],
    ['a route', CLEAN_GPX.replace(/<\/?trkseg>/g, '').replaceAll('trk', 'rte')],
    ['an empty ele', CLEAN_GPX.replace('"></trkpt>', '"><ele> </ele></trkpt>')],
    ['a sentinel ele', CLEAN_GPX.replace('"></trkpt>', '"><ele>-32768</ele></trkpt>')],
    ['a self-closing point', CLEAN_GPX.replace('"></trkpt>', '"/>')],
    ['single quotes', CLEAN_GPX.replaceAll('"', "'")],
    ['decimal commas', CLEAN_GPX.replaceAll('46.01', '46,01').replace('1000.5', '1000,5')],
    ['a time with an offset', CLEAN_GPX.replace('06:00:00Z', '07:00:00.000+01:00')],
    ['a time without an offset', CLEAN_GPX.replace('00Z', '00')],
    ['an empty segment', CLEAN_GPX.replace('<trkseg>', '<trkseg/><trkseg>')],
    ['an empty track', CLEAN_GPX.replace('<trk>', '<trk></trk><trk>')],
    ['a link', CLEAN_GPX.replace('<trk>', '<trk><link href="a"><text>b</text></link>')],
    [
      'a commented point',
      CLEAN_GPX.replace('<trkseg>', '<trkseg><!-- <trkpt lat="1" lon="1"/> -->'),
    ],
    ['a wrapped name', CLEAN_GPX.replace('Day one', '\n  Day\n  one\n')],
  ])('reads %s', (_, text) => {
    expect(parseGpx(text)).toEqual(EXPECTED_DOCUMENT);
  });

  it.each(['Bed &amp; café', '<![CDATA[Bed & café]]>', 'Bed <![CDATA[&]]> caf&#233;'])(
    'decodes the name %s',
    (name) => {
      expect(parseGpx(CLEAN_GPX.replace('Day one', () => name)).lines[0].name).toBe('Bed & café');
    },
  );

  it('numbers the segments of a track', () => {
    const text = CLEAN_GPX.replace('</time></trkpt>', '</time></trkpt></trkseg><trkseg>');

    expect(parseGpx(text).lines[0].points.map((point) => point.segmentIndex)).toEqual([0, 1]);
  });

  it('passes through the Garmin rpt points between two route points', () => {
    const text = `<gpx><rte>
      <rtept lat="1" lon="0"><extensions><gpxx:RoutePointExtension>
        <gpxx:rpt lat="2" lon="0"/><gpxx:rpt lat="3" lon="0"/>
      </gpxx:RoutePointExtension></extensions></rtept>
      <rtept lat="4" lon="0"/>
    </rte></gpx>`;

    expect(parseGpx(text).lines[0].points.map((point) => point.lat)).toEqual([1, 2, 3, 4]);
  });

  it.each([
    ['an empty file', '', 'notGpx'],
    ['a web page', '<!DOCTYPE html><html><body>Log in<br></body></html>', 'notGpx'],
    ['KML', '<?xml version="1.0"?><kml><Placemark/></kml>', 'notGpx'],
    ['a mismatched end tag', CLEAN_GPX.replace('</trkseg>', '</wpt>'), 'malformed'],
    ['an unclosed style element', CLEAN_GPX.replace('<sym>', '<style><sym>'), 'malformed'],
    ['a latitude over 90', CLEAN_GPX.replace('lat="46"', 'lat="146"'), 'invalidCoordinate'],
    ['a blank latitude', CLEAN_GPX.replace('lat="46"', 'lat=""'), 'invalidCoordinate'],
  ])('rejects %s', (_, text, code) => {
    expectErrorCode(text, code);
  });

  it('rejects a file that is truncated at any offset', () => {
    const lengths = fc.integer({
      min: CLEAN_GPX.indexOf('version="1.1"'),
      max: CLEAN_GPX.length - 1,
    });

    fc.assert(
      fc.property(lengths, (length) => expectErrorCode(CLEAN_GPX.slice(0, length), 'truncated')),
      { seed: 1 },
    );
  });
});

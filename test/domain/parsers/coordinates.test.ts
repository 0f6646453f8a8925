import { parseCoordinates } from '@/domain/parsers';

const PIN = { lat: 28.6315, lng: 77.2167 };

describe('parseCoordinates', () => {
  test.each([
    ['28.6315, 77.2167', PIN],
    ['28.6315,77.2167', PIN],
    ['28.6315 77.2167', PIN],
    ['(28.6315, 77.2167)', PIN],
    ['28.6315° N, 77.2167° E', PIN],
    ['२८.६३१५, ७७.२१६७', PIN],
    ['Lat 28.6315° Long 77.2167°', PIN],
    ['Latitude: 28.6315\nLongitude: 77.2167', PIN],
    ['https://maps.google.com/?q=28.6315%2C77.2167', PIN],
    ['https://maps.google.com/maps?q=28.6315%2C+77.2167&z=17', PIN],
    ['https://www.google.com/maps/search/?api=1&query=28.6315%2C77.2167', PIN],
    ['https://www.google.com/maps/dir/?api=1&origin=28.5,77.1&destination=28.6315,77.2167', PIN],
    ['https://www.google.com/maps/@28.6315,77.2167,15z', PIN],
    ['https://maps.apple.com/?ll=28.6315,77.2167&q=Dropped%20Pin', PIN],
    ['https://www.openstreetmap.org/?mlat=28.6315&mlon=77.2167#map=17/28.5/77.1', PIN],
    ['geo:28.6315,77.2167;u=35', PIN],
    ['geo:0,0?q=28.6315,77.2167(Shop)', PIN],
    ['My location: https://maps.google.com/?q=28.6315,77.2167 come soon', PIN],
    ['28°37\'53.4"N 77°13\'00.1"E', { lat: 28.6315, lng: 77.216694 }],
    ['28°37′53.4″N, 77°13′00.1″E', { lat: 28.6315, lng: 77.216694 }],
    ["28°37'53.4''N 77°13'00.1''E", { lat: 28.6315, lng: 77.216694 }],
    ['-33.8688, -70.5', { lat: -33.8688, lng: -70.5 }],
  ])('parses %j as %j', (text, value) => {
    expect(parseCoordinates(text)).toEqual({ ok: true, value });
  });

  test.each([
    ['https://maps.app.goo.gl/AbCdEf123', 'coordinates_missing_in_link'],
    ['maps.app.goo.gl/AbCdEf123', 'coordinates_missing_in_link'],
    ['https://www.google.com/maps?q=Connaught+Place', 'coordinates_missing_in_link'],
    ['https://maps.google.com/?q=100%', 'coordinates_missing_in_link'],
    ['', 'coordinates_format'],
    ['Connaught Place', 'coordinates_format'],
    ['28.6315', 'coordinates_format'],
    ['91, 77', 'coordinates_format'],
    ['28, 181', 'coordinates_format'],
    ['28,6315 77,2167', 'coordinates_format'],
    ['28.6315° S, 77.2167° W', 'coordinates_format'],
    ['Shop 12, 45 Main Road', 'coordinates_format'],
  ])('refuses %j with %s', (text, error) => {
    expect(parseCoordinates(text)).toEqual({ ok: false, error });
  });

  test.each([
    'https://www.google.com/maps/place/Shop/@28.5,77.1,17z/data=!3m1!4b1!8m2!3d28.6315!4d77.2167',
    'https://www.google.com/maps/@28.5,77.1,17z?q=28.6315,77.2167',
    'https://www.google.com/maps/place/28.6315,77.2167/@28.5,77.1,17z',
    'https://www.google.com/maps/dir/28.4,77.0/28.6315,77.2167/@28.5,77.1,12z',
    'https://maps.google.com/?ll=28.5,77.1&q=28.6315,77.2167',
  ])('prefers the pin to the center of the viewport in %s', (link) => {
    expect(parseCoordinates(link)).toEqual({ ok: true, value: PIN });
  });
});

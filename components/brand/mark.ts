/**
 * The PaasKaam mark: the letter प (of पास, "nearby") in a map pin that stands in a ring.
 * `Logo` and the icon renderer both draw these SVG paths, in a square of `size` units.
 */
export const MARK = {
  size: 100,
  tileRadius: 24,
  tileColor: '#6c3bff',
  pin: {
    path: 'M50 13a27 27 0 0 1 27 27c0 14.5-13.5 27.5-24.2 36.4a4.4 4.4 0 0 1-5.6 0C36.5 67.5 23 54.5 23 40a27 27 0 0 1 27-27z',
    color: '#ffffff',
  },
  letter: {
    path: 'M36 29.5h28M57.5 29.5v26M41.5 29.5v9a7.5 7.5 0 0 0 7.5 7.5c3.6 0 6.4-1.4 8.5-4',
    strokeWidth: 5.4,
  },
  ring: {
    path: 'M33 73.2c-4.4 1.5-7 3.5-7 5.8 0 4.6 10.7 8.3 24 8.3S74 83.6 74 79c0-2.3-2.6-4.3-7-5.8',
    strokeWidth: 4,
    color: '#ffc53d',
  },
};

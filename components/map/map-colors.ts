/** The tiles are images, so the map has the same colors in both color schemes. */
export const MAP_COLORS = {
  land: '#ececf2',
  serviceArea: '#f6f4fc',
  water: '#c9e0f5',
  grid: '#e6e4f0',
  ring: '#d3c8f5',
  ringLabel: '#6f5cb3',
  placeLabel: '#4a4a5e',
  cityLabel: '#111122',
};

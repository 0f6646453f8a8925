import { onlineManager } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';

import { StaticMapView } from '@/components/map/static-map-view';

import { renderMap } from './render-map';

jest.mock('@/assets/map/archive.tiles', () => 1);
jest.mock('expo-image', () => ({ Image: 'Image' }));

const TASKS = [
  {
    city: 'Delhi NCR',
    pickup: { lat: 28.6315, lng: 77.2167 },
    drop: { lat: 28.6519, lng: 77.1909 },
    tiles: ['12/2925/1707', '12/2926/1707', '12/2927/1707'],
    pickupPin: { left: 188, top: 95 },
    dropPin: { left: 113, top: 27 },
  },
  {
    city: 'Mumbai',
    pickup: { lat: 19.0596, lng: 72.8295 },
    drop: { lat: 19.0178, lng: 72.8478 },
    tiles: ['11/1437/913', '11/1438/913', '11/1439/913'],
    pickupPin: { left: 137, top: 29 },
    dropPin: { left: 163, top: 93 },
  },
  {
    city: 'Bengaluru',
    pickup: { lat: 12.9352, lng: 77.6245 },
    drop: { lat: 12.9784, lng: 77.6408 },
    tiles: ['11/1465/949', '11/1466/949'],
    pickupPin: { left: 138, top: 94 },
    dropPin: { left: 162, top: 29 },
  },
  {
    city: 'Hyderabad',
    pickup: { lat: 17.3616, lng: 78.4747 },
    drop: { lat: 17.4435, lng: 78.3772 },
    tiles: ['10/734/461', '10/735/461'],
    pickupPin: { left: 186, top: 93 },
    dropPin: { left: 115, top: 30 },
  },
  {
    city: 'Pune',
    pickup: { lat: 18.5204, lng: 73.8567 },
    drop: { lat: 18.5362, lng: 73.8939 },
    tiles: ['12/2887/1833', '12/2888/1833', '12/2889/1833'],
    pickupPin: { left: 96, top: 86 },
    dropPin: { left: 205, top: 37 },
  },
  {
    city: 'Jaipur',
    pickup: { lat: 26.9239, lng: 75.8267 },
    drop: { lat: 26.9196, lng: 75.7878 },
    tiles: ['12/2909/1729', '12/2910/1729', '12/2911/1729'],
    pickupPin: { left: 206, top: 54 },
    dropPin: { left: 93, top: 68 },
  },
];
const [DELHI_TASK] = TASKS;

async function renderTask({ pickup, drop }) {
  renderMap(
    <StaticMapView
      pickup={pickup}
      drop={drop}
      loadTile={async ({ z, x, y }) => `${z}/${x}/${y}`}
    />,
  );
  await screen.findAllByTestId('map-tile');
}

function getTileUris() {
  return screen.getAllByTestId('map-tile').map((tile) => tile.props.source.uri);
}

beforeAll(() => onlineManager.setOnline(false));

test.each(TASKS)('a task in $city shows its tiles with no network', async (task) => {
  await renderTask(task);

  await waitFor(() => expect(getTileUris()).toEqual(task.tiles));
});

test.each(TASKS)('a task in $city has its pins at the projected positions', async (task) => {
  await renderTask(task);

  expect(screen.getByTestId('map-pin-pickup')).toHaveStyle(task.pickupPin);
  expect(screen.getByTestId('map-pin-drop')).toHaveStyle(task.dropPin);
});

test('a task with no drop has one centered pin', async () => {
  await renderTask({ ...DELHI_TASK, drop: null });

  expect(screen.getByTestId('map-pin-pickup')).toHaveStyle({ left: 150, top: 61 });
  expect(screen.queryByTestId('map-pin-drop')).toBeNull();
});

test("a pin at a tile's north-west corner has its tip at that tile's top left", async () => {
  await renderTask({ pickup: { lat: 28.613459, lng: 77.167969 }, drop: null });

  await waitFor(() => expect(getTileUris().at(-1)).toBe('12/2926/1708'));
  expect(screen.getAllByTestId('map-tile').at(-1)).toHaveStyle({ left: 164, top: 97, width: 256 });
});

test('the map shows its scale', async () => {
  await renderTask(DELHI_TASK);

  expect(screen.getByText('2 km')).toBeOnTheScreen();
});

test('the map credits its data sources', async () => {
  await renderTask(DELHI_TASK);

  expect(screen.getByText('© OpenStreetMap · GeoNames')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { buildEquipment, buildLocation, ids } from '../../../../test/builders';
import { buildMedia } from '../../../../test/builders/media';
import { buildPanorama } from '../../../../test/builders/panorama';
import { emitPageEvent, loadPage } from '../../../../test/panoramaPage';
import { pressButton } from '../../../../test/pressButton';
import { renderScreen } from '../../../../test/renderScreen';
import { HotspotField } from './HotspotField';

const panorama = buildPanorama();
const savedHotspot = { panoramaId: panorama.id, panoYaw: 10, panoPitch: 5 };

async function renderField(hotspot = null) {
  let form;
  function Form() {
    form = useForm({ defaultValues: { hotspot } });
    return (
      <HotspotField
        control={form.control}
        name="hotspot"
        equipmentId={ids.equipment}
      />
    );
  }
  const fixture = await renderScreen(Form, {
    catalogue: {
      locations: [buildLocation()],
      equipment: [buildEquipment()],
      panoramas: [panorama],
    },
  });
  await pressButton('360° view');
  return { ...fixture, form };
}

async function aimCrosshair() {
  await loadPage();
  await emitPageEvent({ type: 'aimed', direction: { yaw: -20.5, pitch: 3 } });
}

it('takes the direction aimed at in the chosen view', async () => {
  const { form } = await renderField();
  await pressButton(/^Pump aisle/);
  await aimCrosshair();

  await pressButton('Set hotspot');

  expect(form.getValues('hotspot')).toEqual({
    panoramaId: panorama.id,
    panoYaw: -20.5,
    panoPitch: 3,
  });
});

it('keeps its value on Cancel', async () => {
  const { form } = await renderField(savedHotspot);
  await pressButton(/^Pump aisle/);
  await aimCrosshair();

  await pressButton('Cancel');

  expect(form.getValues('hotspot')).toEqual(savedHotspot);
});

it('clears its value', async () => {
  const { form } = await renderField(savedHotspot);

  await pressButton('Remove hotspot');

  expect(form.getValues('hotspot')).toBeNull();
});

it('opens an imported view for aiming', async () => {
  const { apiClient } = await renderField();
  apiClient.respondWith('uploadMedia', buildMedia());
  apiClient.respondWith('createPanorama', ({ body }) => buildPanorama(body));
  await pressButton('Add 360° view');
  await pressButton('Choose from gallery');

  await pressButton('Add view');

  expect(
    screen.getByRole('heading', { name: 'Riverside Mill' }),
  ).toBeOnTheScreen();
});

it('requires an image for a new view', async () => {
  await renderField();
  await pressButton('Add 360° view');

  await pressButton('Add view');

  expect(screen.getByText('Choose a 360° image.')).toBeOnTheScreen();
});

import { labWith } from '../../lab/support';
import { PretendDevice } from './PretendDevice';

/** An unprepared pretend device, the lab's model of it once prepared, and the arguments that give it that label. */
export function twins(spec, packageManager) {
  const named = { model: 'Box 1', ...spec };
  const { device: model } = labWith(named);
  const secret = model.label.pairingCode ?? model.label.setup?.key;
  return {
    model,
    device: new PretendDevice(labWith({ ...named, prepared: false }).device, packageManager),
    args: [spec.router ? 'router' : (spec.type ?? 'ap'), ...(secret ? ['--secret', secret] : [])],
  };
}

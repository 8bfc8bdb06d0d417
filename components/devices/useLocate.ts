import { useTask } from '@/components/hooks/useTask';
import { showToast } from '@/store/toast';
import { quoted } from '@/utils/text';

export function useLocate(name: string, flashLights: () => Promise<void>): ReturnType<typeof useTask<[]>> {
  return useTask(async () => {
    await flashLights();
    showToast(`Look for the flashing lights on ${quoted(name)}.`);
  });
}

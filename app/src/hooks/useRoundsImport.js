import { MAX_ROUND_FILE_BYTES, MAX_ROUND_FILE_MB } from '@golf-community/rules/roundFiles';
import { useQueryClient } from '@tanstack/react-query';
import { pickFile } from '../helpers/files.helper';
import { showFailure, showToast } from '../helpers/toast.helper';
import { sendRoundsFile } from '../services/handicap.api';
import useAction from './useAction';
import useSession from './useSession';

/** Choose a file, answer any question about its dates, read the `report`, then `save`. Nothing is added before that. */
export default function useRoundsImport(onSaved) {
  const queryClient = useQueryClient();
  const { patchUser } = useSession();
  const preview = useAction({ mutationFn: (file) => sendRoundsFile({ ...file, preview: true }), inlineRefusal: true });
  const saving = useAction({
    mutationFn: sendRoundsFile,
    onSuccess(report) {
      patchUser({ handicapIndex: report.handicapIndex });
      queryClient.invalidateQueries();
      onSaved(report);
    },
  });

  async function choose() {
    const file = await pickFile();
    if (file?.size > MAX_ROUND_FILE_BYTES)
      showToast(`That file is over ${MAX_ROUND_FILE_MB} MB. Split it, and import each part.`);
    else if (file) preview.mutate({ name: file.name, bytes: await file.readBytes() });
  }

  return {
    fileName: preview.variables?.name,
    report: preview.data,
    refusal: preview.refusal,
    isReading: preview.isPending,
    isSaving: saving.isPending,
    chooseFile: () => choose().catch(showFailure),
    chooseDateOrder: (dateOrder) => preview.mutate({ ...preview.variables, dateOrder }),
    save: () => saving.mutate(preview.variables),
  };
}

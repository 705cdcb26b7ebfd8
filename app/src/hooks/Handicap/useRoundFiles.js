import { MAX_NAME_LENGTH, MAX_ROUND_FILE_BYTES, MAX_ROUND_FILE_MB } from '@golf-community/rules/handicap/roundFiles';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { toBase64 } from '../../helpers/Common/bytes.helper';
import { showFailure, showToast } from '../../helpers/Common/toast.helper';
import { pickFile, shareFile } from '../../helpers/Device/files.helper';
import { newId } from '../../helpers/Device/id.helper';
import { fetchImports, fetchRoundsCsv, sendRoundsFile, undoImport } from '../../services/Handicap/handicap.api';
import useSession from '../Account/useSession';
import useAction from '../Common/useAction';

const IMPORTS_KEY = ['handicap', 'imports'];

// Decoding the answer drops this mark, without which Excel garbles accents.
const BYTE_ORDER_MARK = '\uFEFF';

/** A write that adds or deletes rounds in bulk, after which any screen may be out of date. */
function useRecordChange(mutationFn, onChanged) {
  const queryClient = useQueryClient();
  const { patchUser } = useSession();
  return useAction({
    mutationFn,
    invalidates: [IMPORTS_KEY],
    onSuccess(answer) {
      patchUser({ handicapIndex: answer.handicapIndex });
      queryClient.invalidateQueries();
      onChanged(answer);
    },
  });
}

/** Choose a file, answer any questions about it, read the `report`, then `save`. Nothing is added before that. */
export function useRoundsImport(onSaved) {
  const preview = useAction({ mutationFn: (file) => sendRoundsFile({ ...file, preview: true }), inlineRefusal: true });
  const saving = useRecordChange(sendRoundsFile, onSaved);
  const { data: report, variables: request } = preview;

  // The file is sent again only once the last course is answered.
  const [courses, setCourses] = useState([]);
  const [isSkipping, setSkipping] = useState(false);
  const [reopened, reopen] = useState(null);
  const isUnanswered = (question) => !isSkipping && !courses.some(({ name }) => name === question.name);
  const courseQuestions = reopened ? [reopened] : (report?.courseQuestions.filter(isUnanswered) ?? []);

  const readWith = (answers) => preview.mutate({ ...request, courses, ...answers });

  function startOver(file) {
    setCourses([]);
    setSkipping(false);
    reopen(null);
    preview.mutate({ ...file, courses: [] });
  }

  async function choose() {
    const file = await pickFile();
    if (!file) return;
    if (file.size > MAX_ROUND_FILE_BYTES) {
      return showToast(`That file is over ${MAX_ROUND_FILE_MB} MB. Split it, and import each part.`);
    }
    startOver({
      importId: newId(),
      fileName: file.name.slice(0, MAX_NAME_LENGTH),
      file: toBase64(await file.readBytes()),
    });
  }

  function answerCourse(answer) {
    const answered = [...courses.filter(({ name }) => name !== answer.name), answer];
    setCourses(answered);
    reopen(null);
    if (courseQuestions.length === 1) readWith({ courses: answered });
  }

  function skipQuestions() {
    setSkipping(true);
    reopen(null);
    if (courses.length > request.courses.length) readWith();
  }

  return {
    request,
    report,
    courseQuestions,
    hasAnswers: courses.length > 0,
    isChanging: Boolean(reopened),
    refusal: preview.refusal,
    isUnread: preview.isError && (!preview.error.isFinal || courses.length > 0),
    isReading: preview.isPending,
    isSaving: saving.isPending,
    chooseFile: () => choose().catch(showFailure),
    readAgain: () => readWith(),
    choosePlayer: (player) => startOver({ ...request, player }),
    chooseSheet: (sheet) => readWith({ sheet, player: undefined }),
    chooseDateOrder: (dateOrder) => readWith({ dateOrder }),
    answerCourse,
    changeCourse: reopen,
    skipQuestions,
    save: () => saving.mutate(request),
  };
}

export const usePastImports = () => useQuery({ queryKey: IMPORTS_KEY, queryFn: fetchImports });

export const useImportUndo = () => useRecordChange(undoImport, () => showToast('Import undone'));

export function useRoundsExport() {
  return useAction({
    mutationFn: async () =>
      shareFile({
        name: 'golf-rounds.csv',
        content: BYTE_ORDER_MARK + (await fetchRoundsCsv()),
        mimeType: 'text/csv',
      }),
  });
}

import { MAX_ROUND_FILE_BYTES, MAX_ROUND_FILE_MB } from '@golf-community/rules/handicap/roundFiles';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { showFailure, showToast } from '../../helpers/Common/toast.helper';
import { pickFile, shareTextFile } from '../../helpers/Device/files.helper';
import { fetchRoundsCsv, sendRoundsFile } from '../../services/Handicap/handicap.api';
import useSession from '../Account/useSession';
import useAction from '../Common/useAction';

// Decoding the answer drops this mark, without which Excel garbles accents.
const BYTE_ORDER_MARK = '\uFEFF';

/** Choose a file, answer any questions about it, read the `report`, then `save`. Nothing is added before that. */
export function useRoundsImport(onSaved) {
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

  // Each is `{ name, course }`. The file is sent again only once the last course is answered.
  const [courses, setCourses] = useState([]);
  const courseQuestions = (preview.data?.courseQuestions ?? []).filter(
    (question) => !courses.some(({ name }) => name === question.name),
  );

  function read(request) {
    setCourses(request.courses);
    preview.mutate(request);
  }
  const readWith = (answers) => read({ ...preview.variables, courses, ...answers });

  async function choose() {
    const file = await pickFile();
    if (file?.size > MAX_ROUND_FILE_BYTES)
      showToast(`That file is over ${MAX_ROUND_FILE_MB} MB. Split it, and import each part.`);
    else if (file) read({ name: file.name, bytes: await file.readBytes(), courses: [] });
  }

  function chooseCourse(answer) {
    const answered = [...courses, answer];
    if (courseQuestions.length > 1) setCourses(answered);
    else readWith({ courses: answered });
  }

  return {
    fileName: preview.variables?.name,
    report: preview.data,
    courseQuestions,
    answers: {
      player: preview.variables?.player,
      courses,
      onChangePlayer: () => readWith({ player: undefined, courses: [] }),
      onChangeCourse: (name) => readWith({ courses: courses.filter((answer) => answer.name !== name) }),
    },
    refusal: preview.refusal,
    isUnread: preview.isError && !preview.error.isFinal,
    isReading: preview.isPending,
    isSaving: saving.isPending,
    chooseFile: () => choose().catch(showFailure),
    readAgain: () => readWith(),
    choosePlayer: (player) => readWith({ player }),
    chooseDateOrder: (dateOrder) => readWith({ dateOrder }),
    chooseCourse,
    save: () => saving.mutate(preview.variables),
  };
}

export function useRoundsExport() {
  return useAction({
    mutationFn: async () =>
      shareTextFile({
        name: 'golf-rounds.csv',
        text: BYTE_ORDER_MARK + (await fetchRoundsCsv()),
        mimeType: 'text/csv',
      }),
  });
}

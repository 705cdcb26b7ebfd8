import { questionStore } from '../Common/question.helper';

export function confirm(question) {
  questionStore.get()?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed) => {
      questionStore.set(null);
      resolve(agreed);
    };
    questionStore.set({ ...question, answer });
  });
}

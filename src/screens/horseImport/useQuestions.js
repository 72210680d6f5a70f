import { useState } from 'react';
import { sortByKey } from '../../domain/arrays';

// A wrongly matched column can raise a question for every row.
const MAX_OPEN_QUESTION_COUNT = 10;

/** Holds the answers by question id. An answered question stays listed, so that it can be changed. */
export function useQuestions() {
  const [answers, setAnswers] = useState({});
  const [answeredQuestions, setAnsweredQuestions] = useState({});

  function answerQuestion(question, value) {
    setAnswers({ ...answers, [question.id]: value });
    setAnsweredQuestions({ ...answeredQuestions, [question.id]: question });
  }

  function listQuestions(ambiguities) {
    const openQuestions = ambiguities.filter(({ id }) => !(id in answers)).slice(0, MAX_OPEN_QUESTION_COUNT);
    return sortByKey([...Object.values(answeredQuestions), ...openQuestions], ({ id }) => id);
  }

  return { answers, answerQuestion, listQuestions };
}

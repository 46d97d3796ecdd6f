export function AnswerEditorScreen(): null {
  return null;
}

export function ResumePrompt(): null {
  return null;
}

export type StepProps = {
  onNext: () => void;
  onBack: () => void;
  /** Set when the move to another step could not be stored. */
  errorMessage: string | null;
};

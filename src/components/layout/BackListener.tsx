import { useBackPress } from '../../hooks/useBackPress';

interface Props {
  onBack: () => void;
}

/** Takes the back key from its own place in the tree, so only while that place is uncovered. */
export function BackListener({ onBack }: Props): null {
  useBackPress(onBack);
  return null;
}

import type { PermissionState } from '../../src/services/types/common';

export function createStandInPermission(state: PermissionState) {
  let answer: PermissionState = 'granted';
  let prompts = 0;

  return {
    getPermission: async () => state,
    async requestPermission() {
      if (state === 'askable') {
        prompts += 1;
        state = answer;
      }
      return state;
    },

    isGranted: () => state === 'granted',
    /** As in the system's settings. */
    setPermission(value: PermissionState) {
      state = value;
    },
    /** What the sleeper will choose in the system's prompt. */
    answerPromptWith(value: PermissionState) {
      answer = value;
    },
    promptCount: () => prompts,
  };
}

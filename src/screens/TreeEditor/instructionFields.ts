export const instructionFields = [
  { name: 'shutdownInstructions', icon: 'power' },
  { name: 'restoreInstructions', icon: 'refresh' },
] as const;

export type InstructionFieldName = (typeof instructionFields)[number]['name'];

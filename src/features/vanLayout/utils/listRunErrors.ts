import type { Diagnostic } from '@/engine/diagnostic.types';

export function listRunErrors(diagnostics: readonly Diagnostic[], runId: string): Diagnostic[] {
  return diagnostics.filter(
    (diagnostic) => diagnostic.runId === runId && diagnostic.severity === 'error',
  );
}

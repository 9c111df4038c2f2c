import { useMutation } from '@tanstack/react-query';

import { PAGE_FORMAT } from '@/engine/document/page';
import { renderDocument } from '@/engine/document/renderDocument';
import type { Plan } from '@/engine/plan.types';
import type { Project } from '@/engine/project/project.schema';
import { drawingPalette } from '@/lib/theme';
import { useServices } from '@/platform/ServicesContext';
import { useCatalogue } from '@/shared/hooks/useCatalogue';
import { showToast } from '@/shared/utils/toast';

export interface PdfExport {
  exportPdf: () => void;
  isExporting: boolean;
}

export function usePdfExport(project: Project, plan: Plan): PdfExport {
  const { sharing, crashReporter } = useServices();
  const catalogue = useCatalogue();
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      sharing.sharePdf({
        title: `${project.name} wiring plan`,
        html: renderDocument({ project, plan, catalogue, palette: drawingPalette }),
        pageFormat: PAGE_FORMAT,
      }),
    // The PDF is made on the phone, so the export must not wait for a connection.
    networkMode: 'always',
    onError: (error) => {
      crashReporter.reportError(error);
      showToast({ message: 'We couldn’t make the PDF. Please try again.' });
    },
  });
  return { exportPdf: () => mutate(), isExporting: isPending };
}

import { useEffect, useRef, useState } from 'react';

import {
  DeliveryError,
  isDiskFullError,
  TaskCancelledError,
  TaskTimeoutError,
} from '../../domain/errors';
import { t } from '../../i18n';
import type { BuildControl } from '../../services/buildReportPdf';
import { sharePart, shareReport, type PartRequest } from '../../services/shareReport';
import { discardFile } from '../../services/temporaryFiles';
import type { ShareProgress, ShareRequest } from '../../types/share';
import type { ShareStep } from '../../types/shareStep';
import { useDependencies } from '../dependencies';
import { showError, showMessage } from '../dialog';
import { showToast } from '../toast';
import { useAction } from '../useAction';
import { confirmStopSending } from './useUnsentPartsGuard';

export interface ShareFlow {
  /** Null while the options are shown. A failure or a cancel leaves it unchanged. */
  step: ShareStep | null;
  /** Null unless a PDF is being built or delivered. */
  progress: ShareProgress | null;
  startSharing: (request: ShareRequest) => void;
  sendPart: (partRequest: PartRequest) => void;
  cancelBuild: () => void;
  returnToOptions: () => void;
}

function showShareError(error: unknown): void {
  if (error instanceof TaskCancelledError) {
    showToast({ message: t('share.progress.cancelled') });
  } else if (isDiskFullError(error)) {
    void showError(error);
  } else if (error instanceof TaskTimeoutError) {
    void showMessage(t('share.errors.timeoutTitle'), t('share.errors.timeout'));
  } else if (error instanceof DeliveryError) {
    void showMessage(t('share.errors.deliveryTitle'), t('share.errors.delivery'));
  } else {
    void showMessage(t('share.errors.renderTitle'), t('share.errors.render'));
  }
}

/** Runs the share services one at a time. Leaving the screen cancels a build. */
export function useShareFlow(): ShareFlow {
  const dependencies = useDependencies();
  const [step, setStep] = useState<ShareStep | null>(null);
  const [progress, setProgress] = useState<ShareProgress | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const deletableFile = step?.kind === 'delivered' ? step.deletableFile : null;
  useEffect(() => {
    if (deletableFile) return () => void discardFile(dependencies, deletableFile);
  }, [dependencies, deletableFile]);

  const [runTask] = useAction(
    async (task: (control: BuildControl) => Promise<ShareStep | null>) => {
      controllerRef.current = new AbortController();
      setProgress({ stage: 'loading' });
      try {
        const nextStep = await task({
          signal: controllerRef.current.signal,
          onProgress: setProgress,
        });
        setStep(nextStep);
        if (!nextStep) void showMessage(t('share.empty.title'), t('share.empty.message'));
      } finally {
        setProgress(null);
      }
    },
    showShareError,
  );

  const [returnToOptions] = useAction(async () => {
    const hasSentParts = step?.kind === 'oversize' && step.part.partNumber > 1;
    if (!hasSentParts || (await confirmStopSending())) setStep(null);
  });

  return {
    step,
    progress,
    startSharing: (request) => runTask((control) => shareReport(dependencies, request, control)),
    sendPart: (partRequest) => runTask((control) => sharePart(dependencies, partRequest, control)),
    cancelBuild: () => controllerRef.current?.abort(),
    returnToOptions,
  };
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';

const MIN_ZOOM_STEP = -2;
const MAX_ZOOM_STEP = 4;

interface ZoomButtonsProps {
  /** 0 frames the stage. */
  zoomStep: number;
  onChange: (zoomStep: number) => void;
}

export function ZoomButtons({ zoomStep, onChange }: ZoomButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {zoomStep !== 0 && (
        <IconButton
          variant="glass"
          icon="fit-to-screen-outline"
          label={t('stageEditor.showWholeDay')}
          onPress={() => onChange(0)}
        />
      )}
      <IconButton
        variant="glass"
        icon="plus"
        label={t('map.zoomIn')}
        isDisabled={zoomStep >= MAX_ZOOM_STEP}
        onPress={() => onChange(zoomStep + 1)}
      />
      <IconButton
        variant="glass"
        icon="minus"
        label={t('map.zoomOut')}
        isDisabled={zoomStep <= MIN_ZOOM_STEP}
        onPress={() => onChange(zoomStep - 1)}
      />
    </>
  );
}

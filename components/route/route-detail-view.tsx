import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ElevationProfile } from '@/components/charts/elevation-profile';
import { CustomRouteActions } from '@/components/gpx/custom-route-actions';
import { ExactTrackCard } from '@/components/gpx/exact-track-card';
import { type MapSheetHandle, MapSheetScreen } from '@/components/map/map-sheet-screen';
import { buildScrubMarkers } from '@/components/map/route-overlays';
import { AboutSection } from '@/components/route/about-section';
import { MatchCard } from '@/components/route/match-card';
import { PoiSection } from '@/components/route/poi-section';
import { PoiSheet } from '@/components/route/poi-sheet';
import { RouteFooter } from '@/components/route/route-footer';
import { RouteHeader } from '@/components/route/route-header';
import type { MapFocus } from '@/components/route/route-map-content';
import { RoutePlansSection } from '@/components/route/route-plans-section';
import { SaveRouteButton } from '@/components/route/save-route-button';
import { SeasonCard } from '@/components/route/season-card';
import { StageSection } from '@/components/route/stage-section';
import { TransportSection } from '@/components/route/transport-section';
import { useRouteMap } from '@/components/route/use-route-map';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import type { Poi } from '@/lib/api/generated/types.gen';
import type { LoadedRoute } from '@/lib/catalog/loaded-route';
import { getNightKms } from '@/lib/plan/itinerary';

export function RouteDetailView({ route }: { route: LoadedRoute }): ReactElement {
  const { t } = useTranslation();
  const screenRef = useRef<MapSheetHandle>(null);
  const [scrubKm, setScrubKm] = useState<number | null>(null);
  const [openPoi, setOpenPoi] = useState<Poi | null>(null);

  const isCatalogRoute = route.source !== 'custom';
  const { days, lines, markers, camera, focus, setFocus } = useRouteMap(route, setOpenPoi);

  function focusMap(nextFocus: MapFocus | null): void {
    setOpenPoi(null);
    setFocus(nextFocus);
    screenRef.current?.recenter();
    screenRef.current?.snapTo('middle');
  }

  return (
    <>
      <MapSheetScreen
        ref={screenRef}
        map={{
          routeId: route.id,
          lines,
          camera,
          markers: [...markers, ...buildScrubMarkers(route.line, scrubKm)],
        }}
        topRight={
          focus ? (
            <Chip
              isSelected
              trailingIcon="close"
              label={t('route.showWholeTrek')}
              onPress={() => focusMap(null)}
            />
          ) : (
            isCatalogRoute && !route.deleted && <SaveRouteButton route={route} />
          )
        }
        footer={<RouteFooter route={route} />}
      >
        <RouteHeader route={route} />
        <Card>
          <ElevationProfile
            variant="full"
            line={route.line}
            nightKms={getNightKms(days)}
            onScrub={setScrubKm}
          />
        </Card>
        <RoutePlansSection routeId={route.id} />
        {isCatalogRoute && (
          <>
            <SeasonCard route={route} />
            <AboutSection route={route} />
            <MatchCard route={route} />
          </>
        )}
        <StageSection
          route={route}
          days={days}
          selectedIndex={focus?.kind === 'day' ? focus.day.stageIndex : null}
          onDayPress={(day) => focusMap({ kind: 'day', day })}
        />
        <PoiSection route={route} onPoiPress={setOpenPoi} />
        <TransportSection route={route} onPoiPress={setOpenPoi} />
        {isCatalogRoute && (
          <Banner
            role="note"
            tone="warning"
            icon="calendar-alert"
            message={t('route.confirmNote')}
          />
        )}
        <ExactTrackCard route={route} />
        <CustomRouteActions route={route} />
      </MapSheetScreen>
      <PoiSheet
        route={route}
        poi={openPoi}
        onShowOnMap={(poi) => focusMap({ kind: 'poi', poi })}
        onClose={() => setOpenPoi(null)}
      />
    </>
  );
}

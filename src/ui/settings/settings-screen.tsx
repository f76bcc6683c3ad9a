import type { ReactNode } from 'react';
import { Page } from '../parts/page';
import { Section } from '../parts/section';
import { Toggle } from '../parts/toggle';
import { useEngine, useEngineState } from '../shell/context';
import { strings } from '../strings';
import { AdsSection } from './ads-section';
import { NamesSection } from './names-section';
import { PermissionsSection } from './permissions-section';
import { WidgetSection } from './widget-section';

const words = strings.settings;

export function SettingsScreen(): ReactNode {
  const { dispatch } = useEngine();
  const hidesCompleted = useEngineState((state) => state.settings.hideCompleted);
  return (
    <Page heading={words.heading}>
      <NamesSection />
      <Section heading={words.list}>
        <Toggle
          label={words.hideCompleted}
          value={hidesCompleted}
          onChange={(hideCompleted) => dispatch({ type: 'editSettings', edit: { hideCompleted } })}
        />
      </Section>
      <WidgetSection />
      <PermissionsSection />
      <AdsSection />
    </Page>
  );
}

import {
  ActionSheet,
  IconButton,
  ListCard,
  Row,
  SectionHeader,
  spacing,
  Stack,
} from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../../i18n/useLocale';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { RunScope } from '../checklist-run.rules';
import type { ChecklistTemplate } from '../checklist.schema';
import { useOpenRuns, useTemplates } from '../checklists.store';
import { checklistStrings } from '../checklists.strings';
import { useTemplateActions } from '../useTemplateActions';
import { TemplateRow } from './TemplateRow';

export function TemplateSection({ phase, flightId }: RunScope): ReactNode {
  const t = useStrings(checklistStrings);
  const navigation = useAppNavigation();
  const templates = useTemplates().filter((template) => template.phase === phase);
  const openRuns = useOpenRuns({ phase, flightId });
  return (
    <>
      <SectionHeader title={t(phase)} size="small" />
      <ListCard>
        {templates.map((template) => (
          <Row key={template.id} style={styles.row}>
            <Stack fill>
              <TemplateRow
                template={template}
                openRuns={openRuns}
                hasChevron={false}
                onPress={() =>
                  navigation.navigate('ChecklistRun', { templateId: template.id, flightId })
                }
              />
            </Stack>
            <TemplateMenu template={template} />
          </Row>
        ))}
      </ListCard>
    </>
  );
}

function TemplateMenu({ template }: { template: ChecklistTemplate }): ReactNode {
  const t = useStrings(checklistStrings);
  const actions = useTemplateActions(template);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        color="tertiary"
        label={t('actionsFor', { name: template.name })}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={template.name}
        actions={actions}
      />
    </>
  );
}

const styles = StyleSheet.create({ row: { marginRight: -spacing.sm } });

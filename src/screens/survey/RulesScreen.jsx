import {useTranslation} from 'react-i18next';
import {Banner, FormScreen, NumberField, Row, Section, Select} from '../../components/index.js';
import {useRulesForm} from '../../hooks/survey/useRulesForm.js';
import {RULE_PROFILES} from '../../survey/rules/profiles.js';

const RulesScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {form, editable, chooseProfile} = useRulesForm(navigation.goBack);
  const {ruleProfile, limits} = form.values;

  return (
    <FormScreen form={form} title={t('rules.title')}>
      <NumberField name="epochs" label={t('rules.epochs')} hint={t('rules.epochsHint')} />
      <Section title={t('rules.ofJob')}>
        {editable ? null : <Banner message={t('rules.notYours')} />}
        <Select
          label={t('rules.profile')}
          hint={t(`rules.about.${ruleProfile}`)}
          disabled={!editable}
          value={ruleProfile}
          onChange={chooseProfile}
          options={Object.keys(RULE_PROFILES).map((value) => ({
            value,
            label: t(`rules.profiles.${value}`),
            detail: t(`rules.about.${value}`),
          }))}
        />
      </Section>
      <Row equal>
        <NumberField name="hTolM" label={t('rules.hTol')} unit="m" readOnly={!editable} />
        <NumberField name="vTolM" label={t('rules.vTol')} unit="m" readOnly={!editable} />
      </Row>
      {Object.keys(limits).map((limit) => (
        <NumberField
          key={limit}
          name={`limits.${limit}`}
          label={t(`rules.limits.${limit}`)}
          readOnly={!editable}
        />
      ))}
    </FormScreen>
  );
};

export default RulesScreen;

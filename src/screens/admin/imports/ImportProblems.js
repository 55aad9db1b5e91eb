import {useTranslation} from 'react-i18next';
import {Banner, CardList, ListRow, SectionHeader} from '../../../components';
import {joinParts} from '../../../formatting';

export function ImportProblems({report: {errors, errorCount}}) {
  const {t} = useTranslation('adminImports');
  return (
    <>
      <Banner
        role="alert"
        tone="error"
        message={t('problemSummary', {count: errorCount})}
      />
      <SectionHeader
        title={t('problemsTitle')}
        trailing={
          errors.length < errorCount && t('firstRows', {number: errors.length})
        }
      />
      <CardList>
        {errors.map((problem, index) => (
          <ProblemRow key={index} problem={problem} />
        ))}
      </CardList>
    </>
  );
}

function ProblemRow({problem: {code, line, field, value, otherLine, limit}}) {
  const {t} = useTranslation('adminImports');
  const column = field && t(`fields.${field}`);
  return (
    <ListRow
      title={joinParts(line ? t('line', {line}) : t('wholeFile'), column)}
      subtitle={t([`problems.${code}`, 'problems.invalid'], {
        column,
        value,
        otherLine,
        limit,
      })}
    />
  );
}

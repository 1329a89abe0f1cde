import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {FormScreen} from '../../components/form/FormScreen';
import {RouteFields, useRouteForm} from '../../components/routes/RouteForm';
import {RouteMapCard} from '../../components/routes/RouteMapCard';
import type {RouteDetails, RouteOrigin} from '../../domain/routes/route';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';

interface RouteFormLayoutProps extends RouteOrigin {
  title: string;
  route: Partial<RouteDetails> & {polyline: string};
  hasLink?: boolean;
  onSubmit(details: RouteDetails): Promise<void>;
}

export function RouteFormLayout({title, route, onSubmit, ...fieldProps}: RouteFormLayoutProps) {
  const {t} = useTranslation();
  const form = useRouteForm(route, onSubmit);
  useDiscardGuard(form.dirty && !form.isSubmitting);
  return (
    <FormScreen title={title} form={form} submitLabel={t('routeForm.saveRoute')}>
      <Card>
        <RouteFields form={form} polyline={route.polyline} {...fieldProps} />
      </Card>
      <RouteMapCard polyline={route.polyline} />
    </FormScreen>
  );
}

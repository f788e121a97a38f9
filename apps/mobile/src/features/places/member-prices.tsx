import { regionalAirport } from '@spotter/domain/aircraft/regional-airports';
import { priceInput, typedCents, type MemberPrice } from '@spotter/domain/places/place';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useMapFocus } from '@/features/map';
import { reportItem } from '@/features/moderation';
import { api } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { useMe } from '@/platform/me';
import { newId } from '@/platform/new-id';
import { invalidate, useApiMutation, useApiQuery } from '@/platform/queries';
import { Button } from '@/ui/button';
import { present, showMenu } from '@/ui/dialogs';
import { TextField } from '@/ui/field';
import { SubmitButton, useForm } from '@/ui/form';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useCommonTexts } from '@/ui/texts';
import { usePlaceWords } from './place-words';
import { useTexts } from './texts';

const typedPrice = priceInput.extend({ cents: typedCents });

interface PriceSheetProps {
  placeId: string;
  currency: MemberPrice['currency'];
  price?: MemberPrice;
  onClose: () => void;
}

function PriceSheet({ placeId, currency, price, onClose }: PriceSheetProps) {
  const t = useTexts();
  const common = useCommonTexts();
  const format = useFormat();
  const [id] = useState(() => price?.id ?? newId());
  const form = useForm(typedPrice, {
    defaultValues: {
      label: price?.label ?? '',
      cents: price ? format.number(price.cents / 100, 2) : '',
      currency,
    },
    async onSubmit(values) {
      await api('PUT /place-prices/:id', { params: { id }, body: { ...values, placeId } });
      void invalidate('GET /places/:id/prices');
      onClose();
    },
  });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  return (
    <Sheet
      title={t(price ? 'editPrice' : 'addPrice')}
      dirty={isDirty}
      onClose={onClose}
      footer={<SubmitButton form={form} label={common('save')} />}
    >
      <TextField control={control} name="label" label={t('priceLabel')} hint={t('priceExample')} />
      <TextField control={control} name="cents" label={t('amount', { currency })} inputMode="decimal" />
    </Sheet>
  );
}

export function MemberPrices({ placeId }: { placeId: string }) {
  const t = useTexts();
  const common = useCommonTexts();
  const format = useFormat();
  const words = usePlaceWords();
  const me = useMe();
  const currency = regionalAirport(useMapFocus().airport)?.country === 'CH' ? 'CHF' : 'EUR';
  const prices = useApiQuery('GET /places/:id/prices', { params: { id: placeId } }).data?.items ?? [];
  const remove = useApiMutation('DELETE /place-prices/:id', { invalidates: ['GET /places/:id/prices'] });

  const edit = (price?: MemberPrice) =>
    present((close) => <PriceSheet placeId={placeId} currency={currency} price={price} onClose={close} />);
  const openMenu = (price: MemberPrice) =>
    showMenu(
      price.authorId === me.id
        ? [
            { icon: Pencil, label: common('edit'), onPress: () => edit(price) },
            {
              icon: Trash,
              label: common('delete'),
              danger: true,
              onPress: () => remove.mutate({ params: { id: price.id } }),
            },
          ]
        : [reportItem('place_price', price.id)],
    );

  return (
    <>
      {prices.length > 0 && (
        <Text variant="caption" color="muted" role="heading">
          {t('memberPrices')}
        </Text>
      )}
      {prices.map((price) => (
        <Row
          key={price.id}
          title={price.label}
          subtitle={format.relative(price.updatedAt)}
          trailing={
            <Text mono strong>
              {words.money(price.cents / 100, price.currency)}
            </Text>
          }
          action={<IconButton icon={Ellipsis} label={common('more')} onPress={() => openMenu(price)} />}
        />
      ))}
      <Button variant="text" icon={Plus} label={t('addPrice')} onPress={() => edit()} />
    </>
  );
}

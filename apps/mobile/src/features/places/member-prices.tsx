import { regionalAirport } from '@spotter/domain/aircraft/regional-airports';
import { priceInput, typedCents, type MemberPrice } from '@spotter/domain/places/place';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useMapFocus } from '@/features/map';
import { reportItem } from '@/features/moderation';
import { newId } from '@/platform/data/new-id';
import { saveRecord, useApiMutation, useApiQuery } from '@/platform/data/queries';
import { useFormat } from '@/platform/language/format';
import { useMe } from '@/platform/session/me';
import { Button } from '@/ui/controls/button';
import { MoreButton } from '@/ui/controls/more-button';
import { TextField } from '@/ui/forms/field';
import { useForm } from '@/ui/forms/form';
import { FormSheet } from '@/ui/forms/form-sheet';
import { Row } from '@/ui/lists/row';
import { present, showMenu } from '@/ui/overlays/dialogs';
import { deleteItem, editItem } from '@/ui/overlays/menu-items';
import { Text } from '@/ui/text/text';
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
  const format = useFormat();
  const [id] = useState(() => price?.id ?? newId());
  const save = saveRecord('/place-prices/:id', id, !!price);
  const form = useForm(typedPrice, {
    defaultValues: {
      label: price?.label ?? '',
      cents: price ? format.number(price.cents / 100, 2) : '',
      currency,
    },
    onSubmit: (values, changed) => save({ ...values, placeId }, changed).then(onClose),
  });
  const { control } = form;
  return (
    <FormSheet form={form} title={t(price ? 'editPrice' : 'addPrice')} onClose={onClose}>
      <TextField control={control} name="label" label={t('priceLabel')} hint={t('priceExample')} />
      <TextField control={control} name="cents" label={t('amount', { currency })} inputMode="decimal" />
    </FormSheet>
  );
}

export function MemberPrices({ placeId }: { placeId: string }) {
  const t = useTexts();
  const format = useFormat();
  const words = usePlaceWords();
  const me = useMe();
  const currency = regionalAirport(useMapFocus().airport)?.country === 'CH' ? 'CHF' : 'EUR';
  const prices = useApiQuery('GET /places/:id/prices', { params: { id: placeId } }).data?.items ?? [];
  const remove = useApiMutation('DELETE /place-prices/:id');

  const edit = (price?: MemberPrice) =>
    present((close) => <PriceSheet placeId={placeId} currency={currency} price={price} onClose={close} />);
  const openMenu = (price: MemberPrice) =>
    showMenu(
      price.authorId === me.id
        ? [editItem(() => edit(price)), deleteItem(() => remove.mutate({ params: { id: price.id } }))]
        : [reportItem('place_price', price.id)],
    );

  return (
    <>
      {prices.length > 0 && (
        <Text variant="caption" color="muted" role="heading" aria-level={3}>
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
          action={<MoreButton onPress={() => openMenu(price)} />}
        />
      ))}
      <Button variant="text" icon={Plus} label={t('addPrice')} onPress={() => edit()} />
    </>
  );
}

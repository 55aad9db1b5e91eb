import {
  drawSignature,
  openBoundApp,
  openTab,
  pressButton,
} from '../support/app';
import {expect, test} from '../support/fixtures';
import {chooseOption} from '../support/handover';
import {createKitSite} from '../support/kitSite';
import {captureState} from '../support/screenshots';

const LANGUAGES = {
  es: {
    name: 'Español',
    home: 'Inicio',
    history: 'Historial',
    stock: 'Stock',
    identify: 'Identificar empleado',
    takePhoto: 'Hacer foto',
    confirmMatch: 'Sí, continuar',
    issueKit: 'Entregar estos 5 artículos',
    next: 'Siguiente',
    accept: 'Aceptar',
    confirm: 'Confirmar',
    samePerson: 'Misma persona',
    exchange: 'Cambiar',
    close: 'Cerrar',
    discard: 'Descartar',
    back: 'Atrás',
  },
  'pt-BR': {
    name: 'Português (Brasil)',
    home: 'Início',
    history: 'Histórico',
    stock: 'Estoque',
    identify: 'Identificar funcionário',
    takePhoto: 'Tirar foto',
    confirmMatch: 'Sim, continuar',
    issueKit: 'Entregar estes 5 itens',
    next: 'Avançar',
    accept: 'Aceitar',
    confirm: 'Confirmar',
    samePerson: 'Mesma pessoa',
    exchange: 'Trocar',
    close: 'Fechar',
    discard: 'Descartar',
    back: 'Voltar',
  },
};

test.use({viewport: {width: 360, height: 640}});

for (const [code, labels] of Object.entries(LANGUAGES)) {
  test(`the main flow in ${code} on a small phone`, async ({page, admin}) => {
    const capture = name =>
      captureState(page, `languages/${code}-${name}.small`);
    await createKitSite(admin);
    await admin.patch('/organisation', {language: code});
    await openBoundApp(page, admin);
    await openTab(page, 'Settings');
    await pressButton(page, /^Language/);
    await chooseOption(page, labels.name);
    await capture('settings');
    await openTab(page, labels.stock);
    await capture('stock');
    await openTab(page, labels.home);

    await pressButton(page, labels.identify);
    await capture('capture');
    await pressButton(page, labels.takePhoto);
    await pressButton(page, labels.confirmMatch);
    await pressButton(page, labels.issueKit);
    await capture('items');
    await pressButton(page, labels.next);
    await capture('photos');
    await pressButton(page, labels.next);
    await drawSignature(page);
    await capture('signature');
    await pressButton(page, labels.accept);
    await capture('review');
    await pressButton(page, labels.confirm);
    await expect(page.getByText(labels.samePerson)).toBeVisible();
    await capture('receipt');

    await pressButton(page, labels.samePerson);
    await page.getByRole('checkbox', {name: /Cut gloves/}).click();
    await capture('equipment');
    await pressButton(page, labels.exchange);
    await capture('exchange');
    await pressButton(page, labels.close);
    await capture('discard');
    await pressButton(page, labels.discard);
    await pressButton(page, labels.back);
    await capture('home');
    await openTab(page, labels.history);
    await capture('history');
  });
}

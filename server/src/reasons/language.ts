import {KEY_WORDS} from './words';

const setOf = (text: string): Set<string> => new Set(text.trim().split(/\s+/));

/** Frequent words that other languages do not share. */
const ENGLISH = setOf(`
  the and but not it my this that they them you your she with without have had has been were are
  of too very really just again always never ever only even still already at from about after
  when what why how would could should did does there their than then out off up over way much
  got get gave took made asked ordered came said went left like please thanks today time ready
  now here where who which more most some any or if by can will our his him its need needs
  because before while every nothing back down left make bit little far keep new half enough
  drink milk cup good great nice everywhere dry size iced
`);

/** English words that some other language also uses often. */
const SHARED = setOf(`
  a i is was so no in on me an am as to for he we do be us all bad hot late long small
  few many money clock minutes service barista latte cappuccino espresso americano mocha matcha
  flatwhite chai cortado macchiato croissant muffin bitter warm sour bland terrible horrible
  attitude arrogant portion queue temperature gross incorrect different
`);

/** Frequent words of other languages that are written in Latin letters, without their accents. */
const FOREIGN = setOf(`
  der das und ist war nicht sehr zu ein eine ich mit aber viel kaffee kalt leider nur mein
  schmeckt schmeckte etwas kein keine auch mehr schon teuer lecker ganz
  el los las una muy pero con por para estaba esta fue mi y del mucho demasiado frio malo caro
  servicio pedido sabor leche amargo
  le les un une est etait tres trop pas et je mais avec mon du des pour froid cher dattente attente
  il di che non troppo molto ma ho caffe freddo era sono
  nao muito foi estava um uma meu com ruim atendimento
  het een niet te erg veel koffie koud mijn maar en ik heel
  och inte var jag mycket kaffe kaffet ikke og det jeg meget
  nie jest bardzo kawa byla byl za sie ale
  ve bir cok kahve degil yang dan tidak terlalu kopi sangat
  oli ja ei liian kahvi nagyon volt nem foarte fost prea khong rat qua ang ng de la
`);

/** Whether some words are English. A comment of a few telling words, such as "Bitter.", counts. */
export function isEnglish(all: readonly string[]): boolean {
  const words = all.filter(word => word !== '.' && word !== ',');
  const count = (test: (word: string) => boolean): number =>
    words.filter(test).length;
  const english = count(
    word =>
      ENGLISH.has(word) || (KEY_WORDS.includes(word) && !SHARED.has(word)),
  );
  const foreign = count(word => FOREIGN.has(word) || /[^a-z\d]/.test(word));
  if (foreign > 0) return english > foreign;
  const familiar = english + count(word => SHARED.has(word));
  return english > 0 || words.length <= 4 || familiar * 4 >= words.length;
}

import {CUES} from './cues';

const setOf = (text: string): Set<string> => new Set(text.trim().split(/\s+/));

/** Frequent words that other languages do not share. */
const ENGLISH = setOf(`
  the and but not it my this that they them you your she with without have had has been were are
  of too very really just again always never ever only even still already at from about after
  when what why how would could should did does there their than then out off up over way much
  got get gave took made asked ordered came said went left like please thanks today time ready
  now here where who which more most some any or if by can will our his him its need needs
  because before while every nothing back down left make bit little far keep new half enough
  coffee cold wait slow rude wrong price drink milk cup good great nice everywhere dry size iced
`);

/** Every word of the phrases. Other languages share some, such as "bitter" and "service". */
const FAMILIAR = new Set(
  Object.values(CUES).flatMap(
    cues =>
      Object.values(cues)
        .join()
        .match(/[a-z]+/g) ?? [],
  ),
);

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
  const hasEnglish = words.some(word => ENGLISH.has(word));
  const familiar = count(word => ENGLISH.has(word) || FAMILIAR.has(word));
  const foreign = count(word => FOREIGN.has(word) || /[^a-z\d]/.test(word));
  return foreign > 0
    ? hasEnglish && familiar > 2 * foreign
    : hasEnglish || familiar * 2 >= words.length;
}

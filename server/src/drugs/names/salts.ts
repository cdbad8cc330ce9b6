/** Salts, esters and hydrates: the words after an ingredient's name that do not change what it does. */
export const SALT_WORDS = new Set(
  `acetate acetonide adipate aluminum ammonium anhydrous aspartate axetil benzathine benzoate besilate besylate
  bicarbonate bisulfate bitartrate bromide butyrate calcium camsylate carbonate chloride choline cilexetil citrate
  cypionate decanoate diacetate dihydrate dihydrochloride dimaleate dimeglumine dimesylate diphosphate dipotassium
  dipropionate disodium ditosylate edisylate enanthate erbumine estolate esylate ethylsuccinate ferrous fumarate
  furoate gluconate hbr hcl hemifumarate hemihydrate hemipentahydrate heptahydrate hexahydrate hippurate hyclate
  hydrate hydrobromide hydrochloride hydroxide isethionate kamedoxomil lactate lactobionate lauroxil magnesium
  malate maleate medoxomil meglumine mesilate mesylate methylsulfate micronized monohydrate monosodium napsylate
  nitrate olamine oxalate oxide palmitate pamoate pentahydrate phosphate polacrilex polistirex potassium propanediol
  propionate proxetil saccharate sesquihydrate sodium stearate succinate sulfate sulphate tannate tartrate tosylate
  trihydrate tromethamine undecanoate valerate xinafoate zinc`.split(/\s+/),
);

/** In these the salt is the medicine: potassium chloride is not potassium citrate. */
const INORGANIC = new Set(
  `aluminum ammonium barium calcium cupric ferric ferrous lithium magnesium nitric nitrous potassium silver sodium
  zinc`.split(/\s+/),
);

/** A name, then the same with one salt word after another taken off its end. */
export function withFewerSalts(name: string): string[] {
  const [, rest, last] = /^(.+) (?:[ls]-)?(\S+)$/.exec(name) ?? [];
  const isSalt = rest && last && SALT_WORDS.has(last) && !INORGANIC.has(rest);
  return isSalt ? [name, ...withFewerSalts(rest)] : [name];
}

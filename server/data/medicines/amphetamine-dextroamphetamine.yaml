name: Amphetamine with dextroamphetamine
ingredients: [amphetamine, dextroamphetamine]
route: oral
class: Stimulant for ADHD
category: mental_health
otherNames: [mixed amphetamine salts, amphetamine salt combo, amfetamine with dexamfetamine]
brands: [Adderall, Adderall XR, Mydayis]
setId: 141a7970-3f06-44ea-9ab7-aeece2c085fc
boxedWarning: Misuse and addiction are real risks, and an overdose can be fatal. Take only what is prescribed, and only by mouth.
uses: Improves attention and reduces impulsiveness in ADHD.
dosage: Brands differ and cannot be swapped dose for dose; these figures are for Mydayis, not Adderall. It starts at 12.5 mg on waking, with a daily limit of 50 mg for adults and 25 mg at ages 13 to 17. Do not take a missed dose later in the day.
interactions: It must not be taken with an MAOI or for 14 days after one. SSRIs, SNRIs and tramadol can cause serotonin syndrome with it. Sodium bicarbonate and acetazolamide raise its level.
warnings: Get emergency help for chest pain or collapse, and prompt advice for paranoia, new tics or cold, discoloured fingers. Poor sleep and appetite are common. Blood pressure and growth should be checked.
pregnancy: Data at prescribed doses are thin; early birth and low birth weight have followed dependence.
breastfeeding: Not advised. The baby gets a noticeable share of the dose, with unknown long-term effects.
pregnancyRisk: caution
breastfeedingRisk: avoid
cautionWith: [heart_disease, high_blood_pressure]

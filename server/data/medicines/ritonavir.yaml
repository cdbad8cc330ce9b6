name: Ritonavir
ingredients: [ritonavir]
route: oral
class: HIV protease inhibitor and booster
category: infections
otherNames: [RTV]
brands: [Norvir]
setId: 11f757f1-cf48-47a8-925e-918359cbd2d4
boxedWarning: It blocks the breakdown of many medicines, and with some sedatives, heart rhythm medicines and ergot products the result can be fatal. Everything you take must be reviewed first.
uses: Treats HIV in combination, today mostly as a small dose that boosts another antiviral.
dosage: As a booster, the dose is low and depends on its partner medicine, so follow your prescription. The rarely used full adult dose is built up to at most 600 mg twice a day. Swallow tablets whole with a meal.
interactions: Among those it must not be taken with are amiodarone, flecainide, simvastatin, lovastatin, alfuzosin, ergotamine, pimozide, triazolam and St John's wort. It also raises fluticasone, blood thinners and erection medicines, and weakens the combined pill. Ask a pharmacist before adding anything.
warnings: Severe belly pain, jaundice, fainting or a blistering rash needs urgent care. It can raise cholesterol and blood sugar, and increase bleeding in haemophilia.
pregnancy: Registry data show no rise in birth defects. The liquid contains alcohol, so tablets are used instead.
breastfeeding: It is present in milk, and the US label advises against breastfeeding with HIV. Your HIV team can go through the options.
pregnancyRisk: low
breastfeedingRisk: caution
cautionWith: [liver_disease, diabetes, heart_disease]

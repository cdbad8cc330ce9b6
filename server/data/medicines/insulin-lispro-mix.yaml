name: Insulin lispro, premixed
ingredients: [insulin lispro, 'insulin lispro protamine, human']
route: injection
class: Premixed insulin
category: diabetes
otherNames: [biphasic insulin lispro]
brands: [Humalog Mix]
setId: b34cd3ff-d0af-4852-b4ef-2a8b4a93aeae
uses: Combines a fast and a slower insulin to control blood sugar in adults with diabetes.
dosage: Roll and tip the pen until it is uniformly milky. Inject your prescribed units under the skin within 15 minutes before eating, typically twice a day, and change the site each time.
interactions: Lows are more frequent with other diabetes medicines, fluoxetine or fibrates, and harder to feel on beta blockers. Steroids and some antipsychotics push sugar up. Pioglitazone adds fluid retention.
warnings: 'Sweating, shaking or confusion means a low: take sugar at once, and do not inject until it has passed. The mixes come in different proportions that cannot be swapped, so read the pen before each dose. Pens are never shared.'
pregnancy: Studies of insulin lispro show no link with birth defects. Needs change as pregnancy goes on.
breastfeeding: Insulin in milk does not harm a baby, but feeding can lower your own sugar.
pregnancyRisk: low
breastfeedingRisk: low
alcohol: Drinking makes lows likelier and harder to notice.
cautionWith: [kidney_disease, liver_disease]

name: Somatropin
ingredients: [somatropin]
route: injection
class: Growth hormone
category: hormones
otherNames: [human growth hormone, HGH, somatotropin]
brands: [Genotropin, Norditropin, Omnitrope, Humatrope, Saizen, Nutropin, Zomacton, Serostim, Zorbtive]
setId: 58d84ffa-4056-4e36-ad67-7bd4aef444a5
uses: Helps children grow when they lack growth hormone or are very short for certain other reasons, and replaces the hormone in adults who lack it.
dosage: A specialist sets the dose, which is injected under the skin at a different spot each time. Children who lack the hormone usually have a weekly total of 0.16 to 0.24 mg per kg, shared over 6 or 7 daily injections.
interactions: Doses of insulin, steroid replacement and levothyroxine may need raising. Oestrogen tablets and high-dose steroids blunt its effect.
warnings: Severe headache with vomiting or changed sight, a new limp or hip pain, or bad belly pain needs prompt care. It is not used with active cancer, critical illness or advanced diabetic eye disease. In Prader-Willi syndrome, report new snoring at once.
pregnancy: The few data are not enough to judge, so ask your specialist whether it is still needed.
breastfeeding: Limited reports show no extra growth hormone in milk and no effects on babies.
pregnancyRisk: unknown
breastfeedingRisk: low
cautionWith: [cancer, diabetes]

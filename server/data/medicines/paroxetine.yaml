name: Paroxetine
ingredients: [paroxetine]
route: oral
class: SSRI antidepressant
category: mental_health
otherNames: [paroxetine hydrochloride, paroxetine mesylate]
brands: [Paxil, Seroxat, Paxil CR, Pexeva, Brisdelle, Aropax, Pexep]
setId: f52ca1fc-fbf7-4b2b-9e74-975c310b8ce6
boxedWarning: Suicidal thoughts and behaviour can increase in young people who take antidepressants, so any darkening of mood needs prompt help. Paroxetine is not approved for children.
uses: Treats depression, general and social anxiety, panic attacks, obsessive-compulsive disorder (OCD) and post-traumatic stress in adults.
dosage: With ordinary tablets, most adults start on 20 mg each morning, or 10 mg for panic. The daily limit is 50 mg for depression and 60 mg for OCD or panic. Older people and those with severe kidney or liver disease start on 10 mg and go no higher than 40 mg. Paxil CR and Brisdelle (for hot flushes) have different doses.
doseFacts:
  - { label: Usual starting dose, value: 20 mg }
  - { label: Limit for depression, value: 50 mg a day }
interactions: MAOIs, thioridazine and pimozide must not be combined with it. It can stop tamoxifen working and raises levels of metoprolol and tricyclic antidepressants. Tramadol, triptans and St John's wort risk serotonin syndrome, and anti-inflammatories or blood thinners risk bleeding.
warnings: Missed doses quickly cause dizziness and electric-shock feelings, so it is only ever reduced slowly. Get emergency help for fever with confusion and jerking muscles, a seizure or sudden eye pain. Sexual problems are common.
pregnancy: Use in the first three months slightly raises the risk of heart defects, and late use can unsettle the newborn and increase bleeding after birth. See your prescriber soon about the options, and do not stop abruptly.
breastfeeding: Levels in milk are low, and it is often used. A few babies have been irritable or fed poorly.
pregnancyRisk: caution
breastfeedingRisk: low
alcohol: It is best not to drink, as alcohol can worsen drowsiness and mood.
cautionWith: [epilepsy]

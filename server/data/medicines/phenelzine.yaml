name: Phenelzine
ingredients: [phenelzine]
route: oral
class: MAOI antidepressant
category: mental_health
otherNames: [phenelzine sulfate]
brands: [Nardil]
setId: 40483372-448f-4284-976c-8462ef256661
boxedWarning: Children, teenagers and young adults may have more suicidal thoughts on antidepressants and need close watching early on. Phenelzine is not approved for children.
uses: Treats depression, often mixed with anxiety or phobias, when other antidepressants have failed.
dosage: Adults start on 15 mg three times a day, rising to between 60 and 90 mg a day. It can take 4 weeks or more to work, after which the dose is slowly lowered.
doseFacts:
  - { label: Starting dose, value: 15 mg }
  - { label: Doses a day, value: Three }
  - { label: Daily limit, value: 90 mg }
interactions: Other antidepressants, pethidine, tramadol, dextromethorphan, decongestants, stimulants, buspirone and levodopa can all cause fatal reactions with it. The risk lasts two weeks after the last dose. Check every medicine, even a cold remedy, with a pharmacist.
warnings: A sudden pounding headache, stiff neck, chest pain or racing heart may be a blood pressure crisis, so call an ambulance, as you should for fever with agitation and twitching. Heart failure, liver or severe kidney disease, or an adrenal tumour (phaeochromocytoma) rules it out. Dizziness on standing is common, and anaesthetists must know you take it.
pregnancy: Its safety is not established, and it can disturb blood pressure and clash with pain relief in labour. See your specialist early.
breastfeeding: There are no data on milk, so other antidepressants are preferred.
pregnancyRisk: caution
breastfeedingRisk: caution
food: Tyramine can trigger a crisis. Avoid aged cheese, salami, pickled or fermented foods, liver, yeast extract and broad bean pods, during treatment and for two weeks after, and go easy on caffeine and chocolate.
alcohol: Avoid alcohol, above all beer and wine, including alcohol-free versions.
cautionWith: [heart_failure, liver_disease, kidney_disease, high_blood_pressure, heart_disease, stroke]

name: Amoxicillin with clavulanate
ingredients: [amoxicillin, clavulanate]
route: oral
class: Penicillin antibiotic
category: infections
otherNames: [co-amoxiclav, amoxicillin with clavulanic acid, amox-clav]
brands: [Augmentin, Augmentin XR, Clavulin, Amoclan, Clavam, Moxikind-CV, Augmentin Duo Forte, Curam, Moxclav]
setId: 482511ed-4531-45ec-a4eb-c600aeb03325
uses: Treats sinus, ear, chest, skin and urine infections caused by bacteria that resist plain amoxicillin.
dosage: Adults usually take a 500 mg/125 mg or 875 mg/125 mg tablet every 12 hours, or a 250 mg/125 mg or 500 mg/125 mg tablet every 8 hours. Children under 40 kg are dosed by weight. Take it at the start of a meal, and never make up a stronger tablet from two weaker ones.
interactions: Warfarin may need extra checks. Probenecid is not advised with it, and allopurinol makes a rash likelier. The label cautions that the contraceptive pill may be less reliable.
warnings: Do not take it if you are allergic to penicillin, have reacted badly to a cephalosporin, or it has given you jaundice before. Swelling or trouble breathing is an emergency. Report yellow skin or severe diarrhoea, even weeks later.
pregnancy: Animal studies showed no harm, and it is prescribed in pregnancy when an infection calls for it. The label goes no further than allowing it when clearly needed.
breastfeeding: Small amounts reach the milk, so the label advises care. The baby may get loose stools, thrush or a rash.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [liver_disease, kidney_disease]

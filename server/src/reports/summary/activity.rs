//! Adds groups of transactions into the figures of each currency.

use std::collections::HashMap;

use super::model::CurrencyActivity;
use super::queries::TransactionGroup;
use crate::domain::breakdown::TransactionType;
use crate::reports::currency_order::sort_by_currency;

#[derive(Default)]
pub struct ActivityByCurrency(HashMap<String, CurrencyActivity>);

impl ActivityByCurrency {
    pub fn add_group(&mut self, group: &TransactionGroup) {
        add_source_side(self.get_activity(&group.currency), group);
        if let Some(to_currency) = &group.to_currency {
            add_converted_side(self.get_activity(to_currency), group);
        }
    }

    pub fn into_sorted(self, active_codes: &[String]) -> Vec<CurrencyActivity> {
        sort_by_currency(self.0, active_codes)
    }

    fn get_activity(&mut self, currency: &str) -> &mut CurrencyActivity {
        self.0
            .entry(currency.to_owned())
            .or_insert_with(|| CurrencyActivity {
                currency: currency.to_owned(),
                ..CurrencyActivity::default()
            })
    }
}

fn add_source_side(activity: &mut CurrencyActivity, group: &TransactionGroup) {
    let amount = group.amount_minor.0;
    let commission = group.commission_minor.0;
    // On the sum of all customers' balances, before commission.
    let effect = match group.transaction_type {
        TransactionType::Deposit => amount,
        TransactionType::Withdrawal | TransactionType::Exchange => -amount,
        TransactionType::Transfer => 0,
    };
    let (total, listed_amount) = match group.transaction_type {
        _ if group.is_reversal => (&mut activity.reversals, -effect),
        _ if group.is_opening_balance => (&mut activity.opening_balances, effect),
        TransactionType::Deposit => (&mut activity.deposits, amount),
        TransactionType::Withdrawal => (&mut activity.withdrawals, amount),
        TransactionType::Exchange => (&mut activity.exchanges_out, amount),
        TransactionType::Transfer => (&mut activity.transfers, amount),
    };
    total.count += group.count;
    total.amount_minor.0 += listed_amount;

    if group.is_reversal {
        activity.reversed_commission_minor.0 += commission;
        activity.commission_minor.0 -= commission;
        activity.net_minor.0 -= effect - commission;
    } else {
        activity.charged_commission_minor.0 += commission;
        activity.commission_minor.0 += commission;
        activity.net_minor.0 += effect - commission;
    }
}

fn add_converted_side(activity: &mut CurrencyActivity, group: &TransactionGroup) {
    let (total, effect) = if group.is_reversal {
        (&mut activity.reversals, -group.to_amount_minor.0)
    } else {
        (&mut activity.exchanges_in, group.to_amount_minor.0)
    };
    total.count += group.count;
    total.amount_minor.0 += effect;
    activity.net_minor.0 += effect;
}

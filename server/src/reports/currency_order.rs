/// Returns the values in the order of `active_codes`, then those of inactive currencies by code.
pub fn sort_by_currency<T>(
    values_by_code: impl IntoIterator<Item = (String, T)>,
    active_codes: &[String],
) -> Vec<T> {
    let mut pairs: Vec<_> = values_by_code.into_iter().collect();
    pairs.sort_by_cached_key(|(code, _)| {
        let index = active_codes.iter().position(|active| active == code);
        (index.unwrap_or(usize::MAX), code.clone())
    });
    pairs.into_iter().map(|(_, value)| value).collect()
}

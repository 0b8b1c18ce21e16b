//! Shows a phone or ID number that is stored as a number. Its leading zeros exist only in the
//! cell's number format, which calamine does not apply.

enum Token {
    /// `0` pads with a zero, `#` does not.
    Digit {
        is_padded: bool,
    },
    Literal(char),
}

/// Applies a digit mask such as `000-0000000` or `\0#`. Any other format gives the plain number.
pub fn format_number(number: f64, format_code: &str) -> String {
    let mut digits = number.to_string();
    let is_whole_number = digits.bytes().all(|byte| byte.is_ascii_digit());
    let Some(tokens) = parse_mask(format_code).filter(|_| is_whole_number) else {
        return digits;
    };
    let is_digit = |token: &Token| matches!(token, Token::Digit { .. });
    let Some(first_digit_index) = tokens.iter().position(is_digit) else {
        return digits;
    };

    let mut reversed_text = String::new();
    for (index, token) in tokens.iter().enumerate().rev() {
        reversed_text.extend(match *token {
            Token::Literal(character) => Some(character),
            Token::Digit { is_padded } => digits.pop().or(is_padded.then_some('0')),
        });
        if index == first_digit_index {
            reversed_text.extend(digits.drain(..).rev());
        }
    }
    reversed_text.chars().rev().collect()
}

fn parse_mask(format_code: &str) -> Option<Vec<Token>> {
    // Excel's phone formats start with a section for short numbers: `[<=9999999]###-####;…`.
    let section_index = usize::from(format_code.starts_with("[<"));
    let mut characters = format_code.split(';').nth(section_index)?.chars();
    let mut tokens = Vec::new();
    while let Some(character) = characters.next() {
        match character {
            '0' => tokens.push(Token::Digit { is_padded: true }),
            '#' => tokens.push(Token::Digit { is_padded: false }),
            '-' | '+' | ' ' | '(' | ')' => tokens.push(Token::Literal(character)),
            '\\' => tokens.push(Token::Literal(characters.next()?)),
            '"' => {
                let quoted_text = characters.by_ref().take_while(|&next| next != '"');
                tokens.extend(quoted_text.map(Token::Literal));
            }
            // A locale or colour, and padding as wide as the next character.
            '[' => _ = characters.find(|&next| next == ']'),
            '_' => _ = characters.next(),
            _ => return None,
        }
    }
    Some(tokens)
}

#[cfg(test)]
mod tests {
    use super::format_number;

    #[test]
    fn digit_masks_restore_leading_zeros() {
        for (format_code, expected) in [
            ("0000000000", "0599123456"),
            ("0#########", "0599123456"),
            (r"\0#", "0599123456"),
            (r#""+970 "0"#, "+970 599123456"),
            (r"[$-1000000]000\-0000000", "059-9123456"),
            (r"[<=9999999]###\-####;\(000\)\ ###\-####", "(059) 912-3456"),
        ] {
            assert_eq!(format_number(599_123_456.0, format_code), expected);
        }
    }

    #[test]
    fn other_formats_give_the_plain_number() {
        for format_code in ["", "General", "@", "#,##0.00"] {
            assert_eq!(format_number(599_123_456.0, format_code), "599123456");
        }
    }
}
